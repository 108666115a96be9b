import { screen } from '@testing-library/react-native';

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the matching texts of a FlashList from top to bottom; recycling reorders its tree. */
export function getListTexts(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(text => text.props.children);
}

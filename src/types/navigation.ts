import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedFile } from './files';
import type { SaveAggregate } from './save';

/** What a share or a paste hands to the capture screens. */
export interface CaptureParams {
  text: string;
  /** The title that the sharing app attached. */
  title?: string | null;
  /** The Topics that are selected from the start. */
  topicIds?: string[];
}

export type EditSection =
  'takeaway' | 'note' | 'moments' | 'checklist' | 'attachments' | 'relatedLinks';

export type RootStackParamList = {
  Onboarding: undefined;
  Vault: undefined;
  AddSave: CaptureParams;
  AddLinks: CaptureParams & Partial<Pick<SaveAggregate, 'purpose'>>;
  SaveDetail: { saveId: string };
  EditSave: {
    saveId: string;
    /** Scrolls to this section and focuses it, on a new row where it is a list. */
    section?: EditSection;
    /** An unsaved duplicate whose context the form starts with. */
    incomingSave?: SaveAggregate;
  };
  ImageViewer: { saveId: string; attachmentId: string };
  Browser: { url: string };
  History: undefined;
  Search: undefined;
  Topics: undefined;
  Topic: { topicId: string };
  TryLists: undefined;
  TryList: { tryListId: string };
  AddTryEntries: { tryListId: string };
  Import: { file: PickedFile };
  Restore: { file: PickedFile };
  Settings: undefined;
  /** The onboarding tips, reopened later. */
  Guide: undefined;
  Faq: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

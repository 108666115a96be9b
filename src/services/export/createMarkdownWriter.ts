import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';

import type { Moment } from '@/types/saveChildren';
import { buildMomentUrl } from '@/utils/links/buildMomentUrl';
import { getDisplayCreator } from '@/utils/links/getDisplayCreator';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

import type { ExportedSave, ExportLocale, ExportWriter } from './exportTypes';
import { escapeInline, escapeParagraphs, formatLink } from './markdownEscaping';

function formatList(items: readonly string[]): string {
  return items.map(item => `- ${item}`).join('\n');
}

function formatSection(heading: string, body: string): string {
  return body === '' ? '' : `### ${heading}\n\n${body}`;
}

function formatMoment(save: ExportedSave, { seconds, label }: Moment): string {
  const time = formatTimestamp(seconds);
  const momentUrl = buildMomentUrl(save, seconds);
  return `${momentUrl ? formatLink(time, momentUrl) : time} ${escapeInline(label)}`.trimEnd();
}

function formatByline(t: TFunction, save: ExportedSave): string {
  const parts = [
    save.personalTitle && save.originalTitle,
    getDisplayCreator(save),
    formatISO(save.createdAt, { representation: 'date' }),
    save.purpose && t(`saves.purpose.${save.purpose}`),
    save.favourite && t('saves.favourite'),
    save.archived && t('saves.archived'),
  ];
  return escapeInline(parts.filter(Boolean).join(' · '));
}

function formatSave(t: TFunction, save: ExportedSave): string {
  const topicNames = escapeInline(save.topicNames.join(' · '));
  const moments = save.moments.map(moment => formatMoment(save, moment));
  const checklistItems = save.checklistItems.map(
    ({ done, text }) => `[${done ? 'x' : ' '}] ${escapeInline(text)}`
  );
  const relatedLinks = save.relatedLinks.map(({ url, label }) => formatLink(label || url, url));

  const blocks = [
    `## ${formatLink(getDisplayTitle(save), save.url)}`,
    formatByline(t, save),
    topicNames && `**${t('exporting.topicsLabel')}** ${topicNames}`,
    formatSection(t('saves.takeaway'), escapeParagraphs(save.takeaway)),
    formatSection(t('saves.note'), escapeParagraphs(save.note)),
    formatSection(t('saves.moments'), formatList(moments)),
    formatSection(t('saves.checklist'), formatList(checklistItems)),
    formatSection(t('saves.relatedLinks'), formatList(relatedLinks)),
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function createMarkdownWriter({ t }: ExportLocale): ExportWriter {
  const blocks = [`# ${t('exporting.documentTitle')}`];

  return {
    extension: 'md',
    mime: 'text/markdown',
    addSave(save) {
      blocks.push(formatSave(t, save));
    },
    getText: () => `${blocks.join('\n\n')}\n`,
  };
}

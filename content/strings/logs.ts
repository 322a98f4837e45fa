import type { Translation } from './translation';

/** The strings that exercises and medicines share. */
export const en = {
  logs: {
    active: 'Active',
    archived: 'Archived',
    noArchivedTitle: 'Nothing archived',
    archive: 'Archive',
    archiveHint: 'Hides it from Today. Its history stays in your reports.',
    restore: 'Restore',
    restored: 'Back on Today',
    notYet: 'Not recorded yet',
    lastSevenDays: 'Last 7 days: {{days}}',
    history: 'History',
    dayEmpty: '{{date}}: nothing recorded.',
    monthEmpty: 'Nothing recorded in this month.',
    delete: 'Delete record',
    deleteTitle: 'Delete this record?',
  },
};

export const ja: Translation<typeof en> = {
  logs: {
    active: '続けている',
    archived: 'お休み中',
    noArchivedTitle: 'お休み中のものはありません',
    archive: 'お休みにする',
    archiveHint: '「今日」には表示されなくなります。これまでの記録はレポートに残ります。',
    restore: '再開する',
    restored: '「今日」に戻しました',
    notYet: 'まだ記録なし',
    lastSevenDays: 'この7日間：{{days}}',
    history: 'これまでの記録',
    dayEmpty: '{{date}}の記録はありません。',
    monthEmpty: 'この月の記録はありません。',
    delete: 'この記録を削除',
    deleteTitle: 'この記録を削除しますか',
  },
};

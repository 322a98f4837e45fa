import type { Translation } from './translation';

export const en = {
  search: {
    title: 'Search',
    inputLabel: 'Search your diary',
    initialTitle: 'Search your diary',
    initialMessage: 'Notes, body areas, falls, exercises, medicines, questions and providers.',
    emptyTitle: 'Nothing found',
    emptyMessage: 'No record has all of those words. Try fewer or shorter words.',
    tooLong: 'A search can have up to {{limit}} characters.',
    showMore: 'Show more',
    groupWithCount: '{{group}} ({{total}})',
    groups: {
      pain: 'Pain entries',
      summary: 'Day summaries',
      exercise: 'Exercises',
      completion: 'Exercise notes',
      medicine: 'Medicines',
      dose: 'Medicine notes',
      question: 'Questions',
      template: 'Favourite and saved questions',
      provider: 'Providers',
    },
  },
};

export const ja: Translation<typeof en> = {
  search: {
    title: '検索',
    inputLabel: '記録を検索',
    initialTitle: '記録を検索できます',
    initialMessage: 'メモ、痛みのあった場所、転倒、運動、薬、質問、医療機関から探します。',
    emptyTitle: '見つかりませんでした',
    emptyMessage: 'すべての言葉を含む記録はありません。言葉を減らすか、短くしてお試しください。',
    tooLong: '{{limit}}文字以内で入力してください。',
    showMore: 'さらに表示',
    groupWithCount: '{{group}}（{{total}}件）',
    groups: {
      pain: '痛みの記録',
      summary: '1日のまとめ',
      exercise: '運動',
      completion: '運動のメモ',
      medicine: '薬',
      dose: '薬のメモ',
      question: '質問',
      template: 'お気に入り・保存した質問',
      provider: '医療機関・担当者',
    },
  },
};

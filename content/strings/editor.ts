import type { Translation } from './translation';

export const en = {
  editor: {
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered here has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    finishLater: 'Finish later',
    draftRestored: 'Your unsaved changes from last time are back.',
    missingTitle: 'This record is no longer here',
    missingMessage: 'It may have been deleted.',
    saved: 'Saved',
    replace: 'Save my version',
    errors: {
      saveFailed: 'Could not save. What you entered is still here, so you can try again.',
      deleteFailed: 'That did not work, and nothing was changed. Please try again.',
      missing: 'This record is no longer here. It may have been deleted.',
      conflict: 'This record was changed after you started. Saving now replaces that change.',
      futureDate: 'That day has not come yet. Choose today or an earlier day.',
      dateTaken: 'That day already has a summary. Choose another day.',
    },
  },
  drafts: {
    title: 'Unfinished records',
    editedAt: 'Last edited: {{time}}',
    discard: 'Discard changes',
    titles: {
      pain: 'Unfinished pain entry',
      summary: 'Unfinished day summary',
      exercise: 'Unfinished exercise',
      completion: 'Unfinished exercise record',
      medicine: 'Unfinished medicine',
      dose: 'Unfinished dose record',
      question: 'Unfinished question',
      template: 'Unfinished saved question',
      provider: 'Unfinished provider',
    },
  },
};

export const ja: Translation<typeof en> = {
  editor: {
    discardTitle: '保存せずに閉じますか',
    discardMessage: 'この画面の内容はまだ保存されていません。',
    discard: '保存しない',
    keepEditing: '入力を続ける',
    finishLater: 'あとで続きを書く',
    draftRestored: '書きかけの内容を表示しています。',
    missingTitle: 'この記録は見つかりません',
    missingMessage: 'すでに削除された可能性があります。',
    saved: '保存しました',
    replace: 'この内容で保存',
    errors: {
      saveFailed: '保存できませんでした。入力した内容は残っています。もう一度お試しください。',
      deleteFailed: '削除できませんでした。内容は変わっていません。もう一度お試しください。',
      missing: 'この記録は見つかりません。すでに削除された可能性があります。',
      conflict:
        '書きはじめたあとに、この記録が変更されています。保存すると、この画面の内容に置きかわります。',
      futureDate: 'まだ先の日付です。今日かそれより前の日を選んでください。',
      dateTaken: 'その日のまとめはすでにあります。ほかの日を選んでください。',
    },
  },
  drafts: {
    title: '書きかけの記録',
    editedAt: '{{time}}に入力',
    discard: '書きかけを消す',
    titles: {
      pain: '書きかけの痛みの記録',
      summary: '書きかけの1日のまとめ',
      exercise: '書きかけの運動',
      completion: '書きかけの運動の記録',
      medicine: '書きかけの薬',
      dose: '書きかけの薬の記録',
      question: '書きかけの質問',
      template: '書きかけのお気に入りの質問',
      provider: '書きかけの医療機関',
    },
  },
};

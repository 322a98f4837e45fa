import type { Translation } from './translation';

export const en = {
  reminders: {
    title: 'Reminders',
    kinds: {
      pain: { title: 'Pain', subtitle: 'Up to four times a day' },
      summary: { title: 'Day summary', subtitle: 'Skipped once the day has one' },
      exercises: { title: 'Exercises', subtitle: 'Skipped once all are marked done' },
    },
    timeTitle: '{{name}}: reminder time',
    add: 'Add',
    addLabel: 'Add a time',
    duplicate: 'There is already a reminder at {{time}}.',
    noExercises: 'This reminder starts once you have an active exercise.',
    denied: 'Reminders are off. Notifications for Anbai are not allowed in the phone’s settings.',
    openSettings: 'Open the phone’s settings',
    scheduleFailed: 'Reminders could not be updated. Please try again.',
    previewTitle: 'On your lock screen',
    previewTime: 'now',
    // Anyone can read it on the lock screen, so it names nothing about health.
    notification: 'A moment for your diary.',
    privacyNote: 'A reminder never shows what you recorded.',
    editorOpen: 'You have unsaved changes here. Your exercises are on Today.',
    offer: 'Would you like a gentle reminder, at times that you choose?',
    offerAction: 'Choose reminders',
  },
};

export const ja: Translation<typeof en> = {
  reminders: {
    title: 'お知らせ',
    kinds: {
      pain: { title: '痛み', subtitle: '1日4回まで' },
      summary: { title: '1日のまとめ', subtitle: '書いた日は届きません' },
      exercises: { title: '運動', subtitle: 'すべて記録した日は届きません' },
    },
    timeTitle: '{{name}}：お知らせの時刻',
    add: '追加',
    addLabel: '時刻を追加',
    duplicate: '{{time}}のお知らせは、すでにあります。',
    noExercises: '運動を追加するか再開すると、お知らせが届くようになります。',
    denied: '通知が許可されていません。スマートフォンの設定で許可すると、お知らせが届きます。',
    openSettings: '設定を開く',
    scheduleFailed: 'お知らせを更新できませんでした。もう一度お試しください。',
    previewTitle: 'ロック画面での見え方',
    previewTime: 'いま',
    notification: '日記をひらく時間です。',
    privacyNote: 'お知らせに、記録の内容が出ることはありません。',
    editorOpen: '入力の途中です。運動は「今日」の画面で記録できます。',
    offer: 'お好きな時刻に、記録のお知らせを受け取れます。',
    offerAction: '時刻を選ぶ',
  },
};

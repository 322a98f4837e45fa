import type { Translation } from './translation';

/** Each language is named in itself, so that it can be found from either one. */
const languageNames = { ja: '日本語', en: 'English' };

export const en = {
  settings: {
    title: 'Settings',
    diary: 'Your diary',
    display: 'Display',
    language: 'Language',
    languages: { system: 'Same as the phone', ...languageNames },
    theme: 'Theme',
    themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
    about: 'Help and notices',
    medicalNotice: 'Medical notice',
    storageNotice: 'Where your data lives',
    licences: 'Open-source licences',
    licenceText: '{{licence}} licence text',
    version: 'Version {{version}}',
    saveFailed: 'This setting could not be saved for next time. Please try again.',
  },
  deleteAll: {
    title: 'Delete all data',
    subtitle: 'Every record and photo on this phone',
    message:
      'This erases every pain entry, summary, exercise, medicine, photo, question and provider, and turns reminders off. It cannot be undone. Pro and your display settings stay.',
    lastResort: 'If the diary still does not open, you can erase it and start an empty one.',
    prompt: 'Type DELETE to confirm',
    mismatch: 'Type DELETE to confirm. Nothing has been deleted.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: 'Not everything could be deleted. Please try again.',
  },
};

export const ja: Translation<typeof en> = {
  settings: {
    title: '設定',
    diary: '記録',
    display: '表示',
    language: '言語',
    languages: { system: 'スマートフォンに合わせる', ...languageNames },
    theme: 'テーマ',
    themes: { system: 'スマートフォンに合わせる', light: 'ライト', dark: 'ダーク' },
    about: 'ヘルプとご案内',
    medicalNotice: '医療上のご注意',
    storageNotice: '記録の保存について',
    licences: 'ライセンス情報',
    licenceText: '{{licence}} ライセンスの全文',
    version: 'バージョン {{version}}',
    saveFailed: '設定を保存できませんでした。もう一度お試しください。',
  },
  deleteAll: {
    title: 'すべてのデータを削除',
    subtitle: 'このスマートフォンの記録と写真をすべて消します',
    message:
      '痛みの記録、まとめ、運動、薬、写真、質問、医療機関をすべて消去し、お知らせをオフにします。この操作は取り消せません。Proと表示の設定は残ります。',
    lastResort: '何度試しても開けないときは、記録をすべて消去して、新しく始めることもできます。',
    prompt: '確認のため「削除」と入力してください',
    mismatch: '「削除」と入力してください。まだ何も削除されていません。',
    confirm: 'すべて削除する',
    done: 'すべてのデータを削除しました',
    failed: '削除を完了できませんでした。もう一度お試しください。',
  },
};

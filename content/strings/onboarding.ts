import type { Translation } from './translation';

export const en = {
  onboarding: {
    tagline: 'A quiet diary for your pain, your days and the exercises you were taught.',
    continue: 'Continue',
    readOn: 'Read on',
    understand: 'I understand',
    start: 'Start my diary',
    step: 'Step {{step}} of {{total}}',
  },
  notices: {
    medical: {
      title: 'A diary, not medical advice',
      first: 'Anbai is not a medical device. It keeps what you record and shows it back to you.',
      second:
        'It does not diagnose, find causes, choose exercises or give advice, including on medicines.',
      third:
        'If your symptoms are severe or sudden, see a healthcare professional or call emergency services.',
    },
    storage: {
      title: 'Your records stay on this phone',
      first: 'There is no account. Nothing is sent to a server or included in cloud backup.',
      second:
        'Deleting the app or changing phones erases your records and photos. Phone-to-phone transfer does not carry them.',
      third:
        'Restoring Pro does not bring records back. You can keep a PDF from Report, but it covers only the latest 14 or 30 days.',
    },
  },
};

export const ja: Translation<typeof en> = {
  onboarding: {
    tagline: '痛みと毎日の調子、教わった運動を\nそっと書きとめる手帳です。',
    continue: '次へ',
    readOn: '続きを読む',
    understand: '理解しました',
    start: '記録をはじめる',
    step: 'ステップ {{step}}/{{total}}',
  },
  notices: {
    medical: {
      title: '医療機器ではありません',
      first: 'あんばい帳は、ご自身で記録した内容を残し、見返すための手帳です。',
      second: '診断や原因の特定、運動の提案は行いません。薬のことも含めて、助言は行いません。',
      third: '症状が強いときや急に現れたときは、医療機関を受診するか、救急車を呼んでください。',
    },
    storage: {
      title: '記録はこのスマートフォンの中だけに',
      first: 'アカウントは不要です。記録はサーバーに送られず、クラウドにもバックアップされません。',
      second:
        'アプリの削除や機種変更をすると、記録と写真は失われます。新しいスマートフォンへのデータ移行でも引き継がれません。',
      third:
        'Proを復元しても記録は戻りません。控えを残したいときは、レポートからPDFを作成できます。PDFに入るのは、直近の14日間か30日間だけです。',
    },
  },
};

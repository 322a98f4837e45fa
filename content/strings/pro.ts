import type { Translation } from './translation';

export const en = {
  pro: {
    name: 'Anbai Pro',
    badge: 'Pro',
    tagline: 'Pay once. No subscription.',
    unlocked: 'Pro is unlocked. Thank you.',
    unlockedShort: 'Unlocked',
    pendingShort: 'Waiting for your payment',
    features: {
      report: '30-day report and PDF',
      providers: 'Your clinics and staff',
      photos: 'Up to 10 photos per exercise',
      questions: 'Example and favourite questions',
      search: 'Search all your history',
    },
    featureDetails: {
      report: 'A whole month to show at a visit',
      providers: 'Who taught you what',
      photos: 'One for each position',
      questions: 'Ready for your next visit',
      search: 'Notes, areas, questions and more',
    },
    example: 'Example',
    examples: {
      search: {
        first: 'left knee stairs',
        second: 'Left knee\u00a0· Stairs\u00a0· At the station',
      },
      questions: { first: 'How much walking is all right?', second: 'When is my next visit?' },
      providers: { first: 'Riverside Clinic', second: 'Knee team\u00a0· Physiotherapist' },
    },
    restoreNote: 'Restoring Pro does not bring back records.',
    buy: 'Buy Pro',
    buyWithPrice: 'Buy Pro for {{price}}',
    restore: 'Restore purchase',
    continue: 'Continue',
    outcomes: {
      unreachable: 'Store unreachable, try later',
      pending:
        'The store is waiting for your payment. Pro unlocks as soon as it goes through. If it was declined, tap “Restore purchase” to buy again.',
      pendingOnPlay:
        'The store is waiting for your payment. Open Anbai within three days of paying to unlock Pro. Otherwise Google Play refunds the purchase.',
      notFound: 'There is nothing to restore: this store account has no Pro purchase.',
    },
  },
};

export const ja: Translation<typeof en> = {
  pro: {
    name: 'あんばい帳 Pro',
    badge: 'Pro',
    tagline: 'お支払いは一度だけです。',
    unlocked: 'Proをご利用いただけます。',
    unlockedShort: '購入済み',
    pendingShort: 'お支払いの完了を待っています',
    features: {
      report: '30日間のレポートとPDF',
      providers: '医療機関と担当者',
      photos: '運動ごとに写真を10枚まで',
      questions: '質問例とお気に入り',
      search: 'すべての記録を検索',
    },
    featureDetails: {
      report: '1か月の様子を受診で見せられます',
      providers: 'だれに何を教わったかを残せます',
      photos: '姿勢ごとに1枚ずつ残せます',
      questions: '次の受診の準備に使えます',
      search: 'メモや場所、質問などから探せます',
    },
    example: '見本',
    examples: {
      search: { first: '左ひざ 階段', second: '左ひざ・階段・駅で' },
      questions: { first: 'どのくらい歩いてもよいですか。', second: '次の受診はいつごろですか。' },
      providers: { first: 'うめだ整形外科', second: 'リハビリ室・理学療法士' },
    },
    restoreNote: '購入を復元しても、記録は戻りません。',
    buy: 'Proを購入',
    buyWithPrice: '{{price}}でProを購入',
    restore: '購入を復元',
    continue: '続ける',
    outcomes: {
      unreachable: 'ストアに接続できません。しばらくしてからお試しください。',
      pending:
        'お支払いの完了を待っています。完了するとProをご利用いただけます。承認されなかったときは、「購入を復元」を押すと、もう一度購入できます。',
      pendingOnPlay:
        'お支払いの完了を待っています。お支払いから3日以内にあんばい帳を開くと、Proをご利用いただけます。3日を過ぎると、Google Playが購入を取り消して返金します。',
      notFound: 'ストアのこのアカウントには、復元できる購入がありません。',
    },
  },
};

import type { Translation } from './translation';

export const en = {
  pro: {
    name: 'Anbai Pro',
    badge: 'Pro',
    tagline: 'Pay once. No subscription.',
    unlocked: 'Pro is unlocked. Thank you.',
    unlockedShort: 'Unlocked',
    features: {
      report: '30-day report and PDF',
      providers: 'Your clinics, facilities and staff',
      photos: 'Up to 10 photos per exercise',
      questions: 'Example and favourite questions',
      search: 'Search all your history',
    },
    restoreNote:
      'Restoring Pro does not bring back records. They stay on the phone that made them.',
    buy: 'Buy Pro',
    buyWithPrice: 'Buy Pro for {{price}}',
    restore: 'Restore purchase',
    continue: 'Continue',
    outcomes: {
      unreachable: 'Store unreachable, try later',
      pending: 'The store is waiting for your payment. Pro unlocks as soon as it goes through.',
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
    tagline: '買い切りです。月額料金はかかりません。',
    unlocked: 'Proをご利用いただけます。',
    unlockedShort: '購入済み',
    features: {
      report: '30日間のレポートとPDF',
      providers: '医療機関・施設・担当者の登録',
      photos: '運動ごとに写真を10枚まで',
      questions: '質問例とお気に入り',
      search: 'すべての記録を検索',
    },
    restoreNote: 'Proを復元しても記録は戻りません。記録は、記録した端末の中にだけ残ります。',
    buy: 'Proを購入',
    buyWithPrice: '{{price}}でProを購入',
    restore: '購入を復元',
    continue: '続ける',
    outcomes: {
      unreachable: 'ストアに接続できません。しばらくしてからお試しください。',
      pending: 'お支払いの完了を待っています。完了するとProをご利用いただけます。',
      pendingOnPlay:
        'お支払いの完了を待っています。お支払いから3日以内にあんばい帳を開くと、Proをご利用いただけます。3日を過ぎると、Google Playが購入を取り消して返金します。',
      notFound: 'このストアアカウントには、復元できる購入がありません。',
    },
  },
};

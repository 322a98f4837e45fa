import type { Translation } from './translation';

/** The order of the sections on the screen and on the published page. */
export const PRIVACY_SECTIONS = [
  'stored',
  'sharing',
  'purchases',
  'photos',
  'reminders',
  'backup',
  'deletion',
  'protection',
  'contact',
] as const;

// Each statement has its evidence in docs/privacy.md. Change both together, and the date.
export const en = {
  privacy: {
    title: 'Privacy policy',
    updated: 'Last updated 10 January 2027',
    summary:
      'Anbai keeps your diary on this phone. Its developer collects nothing about you. There is no account, advertising, analytics or tracking.',
    sections: {
      stored: {
        title: 'What is stored',
        text: 'Your records of pain, days, exercises and medicines, your questions and providers, the details that you add to the PDF, unsaved drafts, exercise photos and settings are stored in the app’s private storage, and are used only to show them back to you.\n\nThe app also keeps a short list of technical errors. It holds nothing that you wrote, and is not sent anywhere.',
      },
      sharing: {
        title: 'When you share a PDF',
        text: 'A report leaves the phone only when you create a PDF and choose where it goes. Anbai cannot delete the copy that you send.\n\nIts own temporary copy is deleted after about 10 minutes, or when you next open the app.',
      },
      purchases: {
        title: 'Buying Pro',
        text: 'The app contacts the App Store or Google Play to show the price, and to buy, restore or check Pro. These requests contain nothing from your diary.\n\nApple or Google handles the payment under its own privacy policy. Anbai never sees your payment details.',
      },
      photos: {
        title: 'Camera and photos',
        text: 'The camera is used only when you take a photo for an exercise. From your photo library, the app receives only the photos that you choose. Photos are stored without their location.',
      },
      reminders: {
        title: 'Reminders',
        text: 'Reminders are off until you turn them on. The phone schedules them itself, with no server or push service. A reminder shows the app’s name and one fixed sentence, never what you recorded.',
      },
      backup: {
        title: 'No backup',
        text: 'Your diary is excluded from cloud backup and phone-to-phone transfer. Deleting the app or changing phones erases it, and restoring Pro does not bring it back.',
      },
      deletion: {
        title: 'Deleting your records',
        text: 'Records stay until you delete them. Text that you delete or replace is erased from the diary’s file by the next time you leave or open the app.\n\n“Delete all data” in Settings erases every record, draft and photo, and turns reminders off. Pro and your other settings stay.',
      },
      protection: {
        title: 'Who can see your diary',
        text: 'Anbai has no passcode of its own. It relies on the phone’s screen lock and encryption, so anyone who can unlock the phone can read it.',
      },
      contact: {
        title: 'Questions and changes',
        text: 'You can reach the developer through the support contact on Anbai’s page in the App Store or Google Play. A change to this policy comes with an app update, and shows a new date.',
      },
    },
  },
};

export const ja: Translation<typeof en> = {
  privacy: {
    title: 'プライバシーポリシー',
    updated: '最終更新日：2027年1月10日',
    summary:
      'あんばい帳の記録は、このスマートフォンの中だけに保存されます。開発者が利用者の情報を集めることはありません。アカウント、広告、利用状況の分析、追跡もありません。',
    sections: {
      stored: {
        title: '保存されるもの',
        text: '痛み・1日のまとめ・運動・薬の記録、質問、医療機関、PDFに載せるご自身の情報、入力途中の内容、運動の写真、設定を、アプリ専用の場所に保存します。ご自身で見返すためだけに使います。\n\nアプリで起きたエラーの短い一覧も保存します。入力した内容は含まれず、どこにも送られません。',
      },
      sharing: {
        title: 'PDFを共有するとき',
        text: 'レポートがスマートフォンの外に出るのは、ご自身でPDFを作成し、送り先を選んだときだけです。送ったPDFを、あんばい帳から削除することはできません。\n\nアプリの中の一時的なPDFは、約10分後か、次にアプリを開いたときに削除します。',
      },
      purchases: {
        title: 'Proの購入',
        text: '価格の表示と、Proの購入・復元・確認のために、App StoreまたはGoogle Playと通信します。この通信に記録の内容は含まれません。\n\nお支払いは、AppleまたはGoogleがそれぞれのプライバシーポリシーに沿って扱います。あんばい帳がお支払いの情報を受け取ることはありません。',
      },
      photos: {
        title: 'カメラと写真',
        text: 'カメラは、運動の写真を撮るときだけ使います。写真ライブラリからは、選んだ写真だけを受け取ります。写真は、位置情報を取り除いて保存します。',
      },
      reminders: {
        title: 'お知らせ',
        text: 'お知らせは、ご自身でオンにしたときだけ届きます。スマートフォンの中だけで動き、外部とは通信しません。表示されるのはアプリの名前と決まった一文だけで、記録の内容は出ません。',
      },
      backup: {
        title: 'バックアップはされません',
        text: '記録は、クラウドへのバックアップや、機種変更のときのデータ移行の対象になりません。アプリの削除や機種変更をすると記録は失われ、Proを復元しても戻りません。',
      },
      deletion: {
        title: '記録の削除',
        text: '記録は、ご自身で削除するまで残ります。削除したり書き直したりした文章は、次にアプリを閉じるか開くときまでに、保存ファイルからも消去します。\n\n設定の「すべてのデータを削除」では、記録、入力途中の内容、写真をすべて消去し、お知らせをオフにします。Proとそのほかの設定は残ります。',
      },
      protection: {
        title: '記録を見られる人',
        text: 'あんばい帳には、専用のパスコードがありません。スマートフォンの画面ロックと暗号化で守られるため、ロックを解除できる人は記録を見ることができます。',
      },
      contact: {
        title: 'お問い合わせと変更',
        text: '開発者へは、App StoreまたはGoogle Playのあんばい帳のページにある連絡先からお問い合わせいただけます。このポリシーを変更するときは、アプリの更新とあわせて最終更新日を改めます。',
      },
    },
  },
};

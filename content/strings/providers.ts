import type { Translation } from './translation';

export const en = {
  providers: {
    title: 'Providers',
    subtitle: 'Clinics, facilities and staff',
    emptyTitle: 'No providers yet',
    emptyMessage: 'Add a clinic or hospital, then the staff you see there.',
    name: 'Name',
    role: 'Role',
    nameRequired: 'Enter a name.',
    choose: 'Choose from your staff',
    chooseWithPro: 'Choose from your staff (Pro)',
    noStaff: 'You have not added any staff yet.',
    noSelection: 'No staff member',
    linked: 'Staff: {{name}}',
    manage: 'Manage providers',
    institution: {
      title: 'Institution',
      add: 'Add institution',
      delete: 'Delete institution',
      deleteTitle: 'Delete this institution?',
      deleteMessage:
        'Its facilities and staff are deleted with it. Exercises keep their “Taught by” name.',
    },
    facility: {
      title: 'Facility',
      defaultName: 'Main facility',
      add: 'Add facility',
      delete: 'Delete facility',
      deleteTitle: 'Delete this facility?',
      deleteMessage: 'Its staff are deleted with it. Exercises keep their “Taught by” name.',
    },
    staff: {
      title: 'Staff member',
      add: 'Add staff member',
      delete: 'Delete staff member',
      deleteTitle: 'Delete this staff member?',
      deleteMessage: 'Exercises keep their “Taught by” name.',
    },
  },
};

export const ja: Translation<typeof en> = {
  providers: {
    title: '医療機関',
    subtitle: '医療機関・施設・担当者',
    emptyTitle: '医療機関はまだありません',
    emptyMessage: '病院やクリニックを登録すると、そこで会う担当者を追加できます。',
    name: '名前',
    role: '職種（医師、理学療法士など）',
    nameRequired: '名前を入力してください。',
    choose: '担当者から選ぶ',
    chooseWithPro: '担当者から選ぶ（Pro）',
    noStaff: '担当者はまだ登録されていません。',
    noSelection: '担当者を選ばない',
    linked: '担当者：{{name}}',
    manage: '医療機関を追加・編集',
    institution: {
      title: '医療機関',
      add: '医療機関を追加',
      delete: 'この医療機関を削除',
      deleteTitle: 'この医療機関を削除しますか',
      deleteMessage: '中の施設と担当者も削除されます。運動の「教えてくれた人」の名前は残ります。',
    },
    facility: {
      title: '施設',
      defaultName: 'おもな施設',
      add: '施設を追加',
      delete: 'この施設を削除',
      deleteTitle: 'この施設を削除しますか',
      deleteMessage: '中の担当者も削除されます。運動の「教えてくれた人」の名前は残ります。',
    },
    staff: {
      title: '担当者',
      add: '担当者を追加',
      delete: 'この担当者を削除',
      deleteTitle: 'この担当者を削除しますか',
      deleteMessage: '運動の「教えてくれた人」の名前は残ります。',
    },
  },
};

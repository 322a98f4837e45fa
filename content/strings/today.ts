import type { Translation } from './translation';

export const en = {
  today: {
    addPain: 'Pain',
    addPainLabel: 'Pain: add an entry',
    painTitle: 'Pain',
    emptyTitle: 'No entries for this day yet',
    emptyMessage: 'A number is enough to start.',
    stillFinishing: 'Still finishing {{weekday}}?',
    backToToday: 'Go to today',
    dayWithPain: 'highest pain {{score}} out of 10',
    dayWithoutPain: 'no pain entry',
    laterDate:
      'This day has not come yet on this phone’s clock. You can open its records and change their date.',
    weekFailed: 'Could not load this week.',
  },
  calendar: {
    title: 'Choose a day',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    legend: 'Each day shows the highest pain you recorded. A dashed day has no pain entry.',
  },
};

export const ja: Translation<typeof en> = {
  today: {
    addPain: '痛みを記録',
    addPainLabel: '痛みを記録',
    painTitle: '痛み',
    emptyTitle: '痛みの記録はまだありません',
    emptyMessage: '数字ひとつから始められます。',
    stillFinishing: '{{weekday}}の続きを記録しますか',
    backToToday: '今日に戻る',
    dayWithPain: '最も強い痛みは10点中{{score}}点',
    dayWithoutPain: '痛みの記録なし',
    laterDate: 'スマートフォンの時計では、まだ先の日付です。記録を開くと、日付を変えられます。',
    weekFailed: 'この週の記録を読み込めませんでした。',
  },
  calendar: {
    title: '日付を選ぶ',
    previousMonth: '前の月',
    nextMonth: '次の月',
    legend: '数字は、その日に記録した最も強い痛みです。点線の日は痛みの記録がありません。',
  },
};

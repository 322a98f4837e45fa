import type { Translation } from './translation';

/** The order of the steps on the Help screen, in the video and in the PDF. */
export const HELP_STEPS = [
  'score',
  'details',
  'summary',
  'exercises',
  'questions',
  'report',
  'pdf',
] as const;

export const en = {
  help: {
    title: 'Help Guide',
    videoLabel: 'Video: recording and reviewing, with captions and no sound',
    videoFailed: 'The video could not be played. The same steps are written below.',
    play: 'Play the video',
    openPdf: 'Illustrated guide (PDF)',
    pdfFailed: 'The guide could not be opened. The same steps are written below.',
    steps: {
      score: {
        title: 'Log pain in three taps',
        text: 'On Today, tap + Pain, choose a score from 0 to 10, and save. Log as often as you like.',
      },
      details: {
        title: 'Add details if you want',
        text: 'Tap where it hurts, how it feels and what was happening. Everything but the score is optional.',
      },
      summary: {
        title: 'Sum up your day',
        text: 'Open Day summary to note your sleep, steps and how you felt. Leave any field blank.',
      },
      exercises: {
        title: 'Tick off your exercises',
        text: 'Add the exercises your professional taught you, then tap the circle on Today each time you do one.',
      },
      questions: {
        title: 'Save questions for your visit',
        text: 'Write a question when it comes to mind. At the visit, read your list in large type.',
      },
      report: {
        title: 'Look back in Report',
        text: 'Report arranges your last 14 days. Touch a chart to see one day, and choose By day or Compare for more.',
      },
      pdf: {
        title: 'Bring a PDF',
        text: 'Tap Create PDF to print, save or share the report. You choose where it goes.',
      },
    },
  },
};

export const ja: Translation<typeof en> = {
  help: {
    title: '使い方ガイド',
    videoLabel: '動画：記録と振り返りのしかた（字幕つき・音声なし）',
    videoFailed: '動画を再生できませんでした。同じ手順を下に載せています。',
    play: '動画を見る',
    openPdf: '図解ガイド（PDF）',
    pdfFailed: 'ガイドを開けませんでした。同じ手順を下に載せています。',
    steps: {
      score: {
        title: '3タップで痛みを記録',
        text: '「今日」で「痛みを記録」をタップし、0〜10から強さを選んで保存します。1日に何度でも記録できます。',
      },
      details: {
        title: 'くわしく残したいときは',
        text: '痛む場所、痛み方、していたことをタップで選びます。強さのほかは、すべて省略できます。',
      },
      summary: {
        title: '1日をまとめる',
        text: '「1日のまとめ」に、睡眠や歩数、その日の気持ちを書きとめます。空欄があってもかまいません。',
      },
      exercises: {
        title: '運動をチェックする',
        text: '専門職の方に教わった運動を登録し、実施したら「今日」の丸をタップします。',
      },
      questions: {
        title: '聞きたいことをメモする',
        text: '思いついたときにメモしておくと、受診のときに大きな文字で読み返せます。',
      },
      report: {
        title: 'レポートで振り返る',
        text: '直近14日間の記録が並びます。グラフに触れるとその日の値が表示され、「日ごと」と「くらべる」でくわしく見られます。',
      },
      pdf: {
        title: 'PDFを持っていく',
        text: '「PDF作成」から、レポートを印刷・保存・共有できます。送り先はご自身で選べます。',
      },
    },
  },
};

import type { Translation } from './translation';

/** The order of the steps on the Help screen, in the video and in the PDF. */
export const HELP_STEPS = [
  'score',
  'details',
  'summary',
  'exercises',
  'medicines',
  'questions',
  'report',
  'pdf',
  'reminders',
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
        text: 'Tap where it hurts and how it feels, or use Same as before in a new entry. Only the score is needed.',
      },
      summary: {
        title: 'Sum up your day',
        text: 'Open Day summary to note your sleep, steps and how you felt. Leave any field blank.',
      },
      exercises: {
        title: 'Tick off your exercises',
        text: 'Add the exercises your professional taught you, then tap the ring on Today each time you do one.',
      },
      medicines: {
        title: 'Record your medicines',
        text: 'Add a medicine on Today, then tap + each time you take it. Undo takes back a wrong tap.',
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
        text: 'Tap Create PDF to print, save or share the report. Feelings are left out unless you turn them on in PDF options.',
      },
      reminders: {
        title: 'Set reminders if you like',
        text: 'In Settings, open Reminders and choose your times. A reminder never shows what you recorded.',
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
        title: '痛みを3タップで記録',
        text: '「今日」で「痛みを記録」をタップし、0〜10から強さを選んで保存します。1日に何度でも記録できます。',
      },
      details: {
        title: 'くわしく残したいときは',
        text: '痛みのある場所や痛み方をタップで選びます。新しい記録では「前と同じ」も使えます。強さのほかは、空欄でもかまいません。',
      },
      summary: {
        title: 'その日をまとめる',
        text: '「1日のまとめ」に、睡眠や歩数、その日の気持ちを書きとめます。空欄があってもかまいません。',
      },
      exercises: {
        title: '運動を記録する',
        text: '医師や理学療法士などに教わった運動を登録し、運動するたびに「今日」の丸をタップします。',
      },
      medicines: {
        title: '薬を記録する',
        text: '「今日」で薬を登録し、使うたびに「＋」をタップします。まちがえたときは「元に戻す」で取り消せます。',
      },
      questions: {
        title: '聞きたいことをメモする',
        text: '思いついたときにメモしておくと、受診のときに大きな文字で読み返せます。',
      },
      report: {
        title: 'レポートで振り返る',
        text: 'この14日間の記録が並びます。グラフに触れると、その日の記録が出ます。「日ごと」や「くらべる」でも見られます。',
      },
      pdf: {
        title: 'PDFを持っていく',
        text: '「PDF作成」から、印刷・保存・共有ができます。気持ちの記録は、「PDFの設定」で選んだときだけ載ります。',
      },
      reminders: {
        title: 'お知らせを受け取る',
        text: '「設定」の「お知らせ」で、お好きな時刻を選べます。お知らせに、記録の内容が出ることはありません。',
      },
    },
  },
};

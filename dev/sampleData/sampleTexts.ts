const en = {
  painNotes: [
    'Started on the stairs at the station.',
    'Stiff for about twenty minutes after getting up.',
    'Came on while carrying the shopping home.',
    'Quieter after a bath.',
    'Sat for two hours on the train.',
  ],
  contextOthers: ['Gardening', 'Cooking', 'Hanging out the washing'],
  factorOthers: ['New shoes', 'A long day'],
  positives: ['Tea on the balcony in the sun.', 'A long phone call with an old friend.'],
  concerns: ['Not sure I can manage the trip next month.', 'Felt left out of the walk.'],
  activityNotes: ['Walked to the park and back.', 'Took the stairs at the library.'],
  fallNotes: ['Slipped on the front step.'],
  difficulties: ['Putting on socks.', 'Getting out of the bath.'],
  completionNotes: ['Did it while watching the news.', 'Stopped after one set.'],
  exercises: [
    {
      name: 'Seated knee extension',
      instructions: 'Straighten one knee slowly, count to five, then lower it.',
      repetitions: '10 each leg',
      sets: '2',
      precautions: 'Keep the back against the chair.',
    },
    {
      name: 'Heel raises',
      instructions: 'Hold the counter and lift both heels.',
      repetitions: '15',
      sets: null,
      precautions: null,
    },
    {
      name: 'Towel press',
      instructions: 'Press a rolled towel down with the back of the knee.',
      repetitions: '',
      sets: null,
      precautions: null,
    },
  ],
  openQuestions: [
    'Is it all right to keep using the stairs at the station?',
    'How long should I hold the knee extension?',
  ],
  askedQuestion: { text: 'Can I go to the swimming pool?', answer: 'Bring it up again in spring.' },
  template: 'Could you write that down for me?',
  institution: 'City hospital',
  facility: 'Rehabilitation centre',
  staff: { name: 'My physiotherapist', role: 'Physiotherapy', note: 'Tuesdays and Fridays' },
};

const ja: SampleTexts = {
  painNotes: [
    '駅の階段で痛みはじめた。',
    '起きてから20分ほどこわばっていた。',
    '買い物袋を持って帰る途中から。',
    'お風呂のあとは落ち着いていた。',
    '電車で2時間座っていた。',
  ],
  contextOthers: ['庭の手入れ', '料理', '洗濯物干し'],
  factorOthers: ['新しい靴', '長い一日だった'],
  positives: ['ベランダで日なたぼっこをしながらお茶。', '古い友人と長電話ができた。'],
  concerns: ['来月の旅行に行けるか心配。', '散歩の会に参加できなかった。'],
  activityNotes: ['公園まで往復した。', '図書館で階段を使った。'],
  fallNotes: ['玄関の段差ですべった。'],
  difficulties: ['靴下をはくこと。', '浴槽から出ること。'],
  completionNotes: ['ニュースを見ながら。', '1セットでやめた。'],
  exercises: [
    {
      name: '座ってひざ伸ばし',
      instructions: '片方のひざをゆっくり伸ばし、5つ数えてから下ろす。',
      repetitions: '左右10回ずつ',
      sets: '2',
      precautions: '背中を背もたれにつけたまま行う。',
    },
    {
      name: 'かかと上げ',
      instructions: '台に手をついて、両方のかかとを上げる。',
      repetitions: '15回',
      sets: null,
      precautions: null,
    },
    {
      name: 'タオルつぶし',
      instructions: '丸めたタオルをひざの裏で押す。',
      repetitions: '',
      sets: null,
      precautions: null,
    },
  ],
  openQuestions: ['駅の階段はこのまま使ってもよいですか。', 'ひざ伸ばしは何秒止めればよいですか。'],
  askedQuestion: { text: 'プールに行ってもよいですか。', answer: '春にもう一度相談する。' },
  template: 'メモに書いていただけますか。',
  institution: '市民病院',
  facility: 'リハビリテーションセンター',
  staff: { name: '担当の理学療法士', role: '理学療法', note: '火曜と金曜' },
};

export type SampleTexts = typeof en;
export const SAMPLE_TEXTS = { en, ja };

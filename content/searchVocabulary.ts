// What people type in a search besides the labels. Every word is as `normalizeSearchText` leaves it.

/** Each spelling finds the others of its group, also inside a longer word. */
export const SPELLING_GROUPS: string[][] = [
  ['ひざ', '膝'],
  ['ひじ', '肘'],
  ['おなか', 'お腹'],
  ['おしり', 'お尻'],
  ['せなか', '背中'],
  ['太もも', '太腿', 'ふともも'],
  ['ふくらはぎ', 'ふくら脛', '脹脛'],
  ['かかと', '踵'],
  ['おでこ', 'ひたい'],
  ['付け根', 'つけ根', 'つけね'],
  ['後ろ', 'うしろ'],
  ['しびれ', '痺れ'],
  ['歩いたとき', '歩行'],
  ['休んでいるとき', '安静時', '安静'],
  ['電気のような', '電気が走るような', '電気が走る'],
];

/** Kana that find their kanji. Not the reverse: 腰 would then find every すこし. */
export const KANJI_BY_READING = new Map([
  ['あたま', '頭'],
  ['かお', '顔'],
  ['くび', '首'],
  ['かた', '肩'],
  ['むね', '胸'],
  ['こし', '腰'],
  ['うで', '腕'],
  ['あし', '足'],
  ['すね', '脛'],
  ['もも', '腿'],
  ['ひたい', '額'],
  ['ひだり', '左'],
  ['みぎ', '右'],
]);

/** Words that the labels lack or use in another sense, and the parts of the body map they mean. */
export const BODY_WORDS: { words: string[]; parts: string[] }[] = [
  { words: ['頭'], parts: ['front_head', 'back_head'] },
  { words: ['額'], parts: ['front_head'] },
  { words: ['back'], parts: ['back_upper_back', 'back_lower_back'] },
  { words: ['low back', 'lumbar', 'waist'], parts: ['back_lower_back'] },
  { words: ['stomach', 'tummy', 'abdomen', '腹', '腹部'], parts: ['front_abdomen'] },
  { words: ['bottom', '尻'], parts: ['back_buttock'] },
  { words: ['groin', '股関節'], parts: ['front_hip'] },
  { words: ['wrist', '手首'], parts: ['front_hand', 'back_hand'] },
  { words: ['腿', '大腿'], parts: ['front_thigh', 'back_thigh'] },
  { words: ['脛'], parts: ['front_lower_leg'] },
  { words: ['foot', 'ankle', '足', '足首'], parts: ['front_foot', 'back_foot'] },
  { words: ['足の裏'], parts: ['back_foot'] },
  {
    words: ['leg', 'legs', '脚'],
    parts: [
      'front_hip',
      'front_thigh',
      'back_thigh',
      'front_knee',
      'back_knee',
      'front_lower_leg',
      'back_lower_leg',
    ],
  },
];

export const SIDE_WORDS = {
  left: ['left', '左側', '左', 'ひだり'],
  right: ['right', '右側', '右', 'みぎ'],
  both: ['both', '左右', '両方', '両側', '両'],
};

/** Beside a body area these add nothing, since every marked area is one that hurt. */
export const PAIN_WORDS = [
  ...['pain', 'pains', 'painful', 'ache', 'aches', 'hurt', 'hurts', 'sore'],
  ...['痛', '痛み', '痛い', '痛む', 'いたみ', 'いたい'],
];

/** The words that join a phrase such as "pain in my knee". */
export const FILLER_WORDS = ['in', 'my', 'the', 'and', 'の', 'が'];

export const FALL_WORDS = [
  ...['fall', 'falls', 'fell', 'fallen', 'falling'],
  ...['転倒', '転倒した', 'てんとう', '転ぶ', '転んだ', 'ころぶ', 'ころんだ'],
];

import type { Translation } from './translation';

type SideLabels = Record<'left' | 'right' | 'both', string>;

function labelSidesInEnglish(part: string, both: string): SideLabels {
  return { left: `Left ${part}`, right: `Right ${part}`, both };
}

function labelBackSidesInEnglish(part: string, plural: string): SideLabels {
  return {
    left: `Back of left ${part}`,
    right: `Back of right ${part}`,
    both: `Back of both ${plural}`,
  };
}

function labelSidesInJapanese(part: string, both = `両${part}`): SideLabels {
  return { left: `左${part}`, right: `右${part}`, both };
}

function labelHalvesInJapanese(part: string): SideLabels {
  return { left: `${part}の左側`, right: `${part}の右側`, both: part };
}

export const en = {
  body: {
    views: { front: 'Front', back: 'Back' },
    sides: { left: 'Your left', right: 'Your right' },
    sidesShort: { left: 'L', right: 'R' },
    unpaired: {
      front_head: 'Forehead',
      front_face: 'Face',
      front_neck: 'Front of neck',
      back_head: 'Back of head',
      back_neck: 'Back of neck',
      whole_body: 'Whole body',
    },
    paired: {
      front_shoulder: labelSidesInEnglish('shoulder', 'Both shoulders'),
      front_chest: labelSidesInEnglish('side of chest', 'Chest'),
      front_abdomen: labelSidesInEnglish('side of belly', 'Belly'),
      front_upper_arm: labelSidesInEnglish('upper arm', 'Both upper arms'),
      front_elbow: labelSidesInEnglish('inner elbow', 'Both inner elbows'),
      front_forearm: labelSidesInEnglish('forearm', 'Both forearms'),
      front_hand: labelSidesInEnglish('hand', 'Both hands'),
      front_hip: labelSidesInEnglish('hip', 'Both hips'),
      front_thigh: labelSidesInEnglish('thigh', 'Both thighs'),
      front_knee: labelSidesInEnglish('knee', 'Both knees'),
      front_lower_leg: labelSidesInEnglish('shin', 'Both shins'),
      front_foot: labelSidesInEnglish('foot', 'Both feet'),
      back_shoulder: labelBackSidesInEnglish('shoulder', 'shoulders'),
      back_upper_back: labelSidesInEnglish('upper back', 'Upper back'),
      back_lower_back: labelSidesInEnglish('lower back', 'Lower back'),
      back_upper_arm: labelBackSidesInEnglish('upper arm', 'upper arms'),
      back_elbow: labelSidesInEnglish('elbow', 'Both elbows'),
      back_forearm: labelBackSidesInEnglish('forearm', 'forearms'),
      back_hand: labelBackSidesInEnglish('hand', 'hands'),
      back_buttock: labelSidesInEnglish('buttock', 'Buttocks'),
      back_thigh: labelBackSidesInEnglish('thigh', 'thighs'),
      back_knee: labelBackSidesInEnglish('knee', 'knees'),
      back_lower_leg: labelSidesInEnglish('calf', 'Both calves'),
      back_foot: labelSidesInEnglish('heel or sole', 'Both heels or soles'),
    },
  },
};

export const ja: Translation<typeof en> = {
  body: {
    views: { front: '前側', back: '後ろ側' },
    sides: { left: '左', right: '右' },
    sidesShort: { left: '左', right: '右' },
    unpaired: {
      front_head: 'ひたい',
      front_face: '顔',
      front_neck: '首の前',
      back_head: '後頭部',
      back_neck: '首の後ろ',
      whole_body: '全身',
    },
    paired: {
      front_shoulder: labelSidesInJapanese('肩'),
      front_chest: labelSidesInJapanese('胸', '胸'),
      front_abdomen: labelHalvesInJapanese('おなか'),
      front_upper_arm: labelSidesInJapanese('の二の腕', '両方の二の腕'),
      front_elbow: labelSidesInJapanese('ひじの内側'),
      front_forearm: labelSidesInJapanese('前腕'),
      front_hand: labelSidesInJapanese('手'),
      front_hip: labelSidesInJapanese('脚の付け根'),
      front_thigh: labelSidesInJapanese('太もも'),
      front_knee: labelSidesInJapanese('ひざ'),
      front_lower_leg: labelSidesInJapanese('すね'),
      front_foot: labelSidesInJapanese('足'),
      back_shoulder: labelSidesInJapanese('肩の後ろ'),
      back_upper_back: labelHalvesInJapanese('背中'),
      back_lower_back: labelHalvesInJapanese('腰'),
      back_upper_arm: labelSidesInJapanese('の二の腕の後ろ', '両方の二の腕の後ろ'),
      back_elbow: labelSidesInJapanese('ひじ'),
      back_forearm: labelSidesInJapanese('前腕の後ろ'),
      back_hand: labelSidesInJapanese('手の甲'),
      back_buttock: labelHalvesInJapanese('おしり'),
      back_thigh: labelSidesInJapanese('太ももの裏'),
      back_knee: labelSidesInJapanese('ひざの裏'),
      back_lower_leg: labelSidesInJapanese('ふくらはぎ'),
      back_foot: labelSidesInJapanese('のかかとや足裏', '両方のかかとや足裏'),
    },
  },
};

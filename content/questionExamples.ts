import type { Language } from './strings';

export type QuestionTopic = 'pain' | 'exercise' | 'daily' | 'treatment' | 'next';

/** The keys are stored with users' favourites and never change. No example implies an answer. */
export const QUESTION_EXAMPLES: Record<QuestionTopic, Record<string, Record<Language, string>>> = {
  pain: {
    pain_explain: {
      en: 'How would you explain my pain in plain words?',
      ja: 'この痛みについて、わかりやすく説明していただけますか。',
    },
    pain_strong_days: {
      en: 'What can I do on days when the pain is strong?',
      ja: '痛みが強い日は、どう過ごせばよいですか。',
    },
    pain_contact: {
      en: 'Which symptoms do you want me to contact you about?',
      ja: 'どんな症状が出たら、連絡したほうがよいですか。',
    },
    pain_records: {
      en: 'Is there anything else you would like me to record?',
      ja: 'ほかに記録しておくとよいことはありますか。',
    },
  },
  exercise: {
    exercise_form: {
      en: 'Could you check how I am doing this exercise?',
      ja: '運動のやり方が合っているか、見ていただけますか。',
    },
    exercise_amount: {
      en: 'How many times, and how often, do you want me to do it?',
      ja: '運動の回数や頻度は、どのくらいですか。',
    },
    exercise_pain: {
      en: 'What do I do if it hurts during an exercise?',
      ja: '運動中に痛みが出たときは、どうすればよいですか。',
    },
    exercise_missed: {
      en: 'What do I do after missing a few days?',
      ja: '何日か休んだあとは、どう再開すればよいですか。',
    },
  },
  daily: {
    daily_movement: {
      en: 'Are there movements I need to be careful with?',
      ja: '気をつけたほうがよい動作はありますか。',
    },
    daily_walking: {
      en: 'How much walking is all right for me?',
      ja: 'どのくらい歩いてもよいですか。',
    },
    daily_sleep: {
      en: 'Can we talk about my sleep?',
      ja: '睡眠について相談できますか。',
    },
    daily_work: {
      en: 'Can we talk about work and housework?',
      ja: '仕事や家事について相談できますか。',
    },
  },
  treatment: {
    treatment_goal: {
      en: 'What is the goal of my current treatment?',
      ja: 'いまの治療は、何を目標にしていますか。',
    },
    treatment_options: {
      en: 'What options do I have?',
      ja: 'どのような選択肢がありますか。',
    },
    treatment_medicine: {
      en: 'What do I need to know about my medicine?',
      ja: '薬について知っておくことはありますか。',
    },
    treatment_cost: {
      en: 'How long will it take, and what will it cost?',
      ja: '期間と費用は、どのくらいかかりますか。',
    },
  },
  next: {
    next_outlook: {
      en: 'What can I expect over the coming months?',
      ja: '今後の見通しを教えてください。',
    },
    next_visit: {
      en: 'When is my next visit?',
      ja: '次の受診はいつごろですか。',
    },
    next_support: {
      en: 'Who can I talk to when I feel worried?',
      ja: '不安なときは、どこに相談できますか。',
    },
    next_family: {
      en: 'Is there anything my family needs to know?',
      ja: '家族に伝えておくことはありますか。',
    },
  },
};

/** The texts of each built-in example, by its id. */
export const EXAMPLE_TEXTS = new Map(
  Object.values(QUESTION_EXAMPLES).flatMap((examples) => Object.entries(examples)),
);

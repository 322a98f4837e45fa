import type { SqlReader, Transaction } from '@/services/database';

import { defineTable } from '../database/defineTable';
import type { Timestamp } from '../time/timestamp';
import { getQuestionKey } from './questionKey';

export type QuestionStatus = 'open' | 'asked';

export interface Question {
  id: string;
  text: string;
  status: QuestionStatus;
  askedAt: Timestamp | null;
  answerNote: string | null;
  createdAt: Timestamp;
}

const questionTable = defineTable<Question>({
  name: 'questions',
  columns: {
    id: 'id',
    text: 'text',
    status: 'status',
    askedAt: 'asked_at',
    answerNote: 'answer_note',
    createdAt: 'created_at',
  },
  getSearchTexts: (question) => [question.text, question.answerNote],
});

export const getQuestion = questionTable.get;
export const saveQuestion = questionTable.save;
export const deleteQuestion = questionTable.delete;

export function createOpenQuestion(id: string, text: string, createdAt: Timestamp): Question {
  return { id, text, status: 'open', askedAt: null, answerNote: null, createdAt };
}

/** Returns the open questions in the order in which they were added. */
export function listOpenQuestions(reader: SqlReader): Promise<Question[]> {
  return questionTable.list(reader, "WHERE status = 'open' ORDER BY rowid");
}

/** Adds `question` unless the same one is already open. */
export async function addOpenQuestionOnce(
  transaction: Transaction,
  question: Question,
): Promise<void> {
  const openKeys = (await listOpenQuestions(transaction)).map(({ text }) => getQuestionKey(text));
  if (!openKeys.includes(getQuestionKey(question.text))) await saveQuestion(transaction, question);
}

/** Returns one page of the asked questions, most recently asked first. */
export function listAskedQuestions(
  reader: SqlReader,
  limit: number,
  offset: number,
): Promise<Question[]> {
  return questionTable.list(
    reader,
    "WHERE status = 'asked' ORDER BY unixepoch(asked_at) DESC, rowid DESC LIMIT ? OFFSET ?",
    [limit, offset],
  );
}

/** A null `askedAt` reopens the question. */
export async function setQuestionAskedAt(
  transaction: Transaction,
  id: string,
  askedAt: Timestamp | null,
): Promise<void> {
  await transaction.runAsync('UPDATE questions SET status = ?, asked_at = ? WHERE id = ?', [
    askedAt === null ? 'open' : 'asked',
    askedAt,
    id,
  ]);
}

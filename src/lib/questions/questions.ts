import type { SqlReader, Transaction } from '@/services/database';

import { upsertRows } from '../database/upsertRows';
import { buildSearchText } from '../search/searchText';
import type { Timestamp } from '../time/timestamp';

export type QuestionStatus = 'open' | 'asked';

export interface Question {
  id: string;
  text: string;
  status: QuestionStatus;
  askedAt: Timestamp | null;
  answerNote: string | null;
  createdAt: Timestamp;
}

const SELECT_QUESTIONS = `
  SELECT id, text, status, asked_at AS askedAt, answer_note AS answerNote, created_at AS createdAt
  FROM questions`;

export function createOpenQuestion(id: string, text: string, createdAt: Timestamp): Question {
  return { id, text, status: 'open', askedAt: null, answerNote: null, createdAt };
}

/** Returns the open questions in the order in which they were added. */
export function listOpenQuestions(reader: SqlReader): Promise<Question[]> {
  return reader.getAllAsync(`${SELECT_QUESTIONS} WHERE status = 'open' ORDER BY rowid`, []);
}

/** Returns one page of the asked questions, most recently asked first. */
export function listAskedQuestions(
  reader: SqlReader,
  limit: number,
  offset: number,
): Promise<Question[]> {
  return reader.getAllAsync(
    `${SELECT_QUESTIONS}
     WHERE status = 'asked'
     ORDER BY unixepoch(asked_at) DESC, rowid DESC
     LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export function getQuestion(reader: SqlReader, id: string): Promise<Question | null> {
  return reader.getFirstAsync(`${SELECT_QUESTIONS} WHERE id = ?`, [id]);
}

export function saveQuestion(transaction: Transaction, question: Question): Promise<void> {
  return upsertRows(transaction, 'questions', [
    {
      id: question.id,
      text: question.text,
      status: question.status,
      asked_at: question.askedAt,
      answer_note: question.answerNote,
      search_text: buildSearchText([question.text, question.answerNote]),
      created_at: question.createdAt,
    },
  ]);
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

export async function deleteQuestion(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM questions WHERE id = ?', [id]);
}

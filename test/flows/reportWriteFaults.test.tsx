import { createQuestion } from '../support/records';
import { press, typeText } from '../support/user';
import { defineAction, testWriteFaults } from '../support/writeFaults';

function defineTyping(url, label) {
  const attempt = () => typeText(label, 'Changed');
  return { name: `${label} at ${url}`, url, attempt, retry: () => press('Retry') };
}

testWriteFaults({ questions: [createQuestion()] }, [
  defineTyping('/pdf-options', 'Name'),
  defineTyping('/pdf-options', 'One line about you'),
  defineTyping('/questions/read', 'Notes on the answer'),
  defineAction('/questions/read', ['Mark asked']),
]);

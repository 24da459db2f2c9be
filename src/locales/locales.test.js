import { en } from './en';
import { mt } from './mt';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const MALTESE_PLURAL_FORMS = ['one', 'two', 'few', 'many', 'other'];

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Sorted, distinct "key" and "key {{placeholder}}" strings, without plural suffixes and `count`. */
function listSignatures(messages) {
  const signatures = flattenMessages(messages).flatMap(([key, text]) => {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const placeholders = (text.match(/{{\w+}}/g) ?? []).filter((placeholder) => placeholder !== '{{count}}');
    return [baseKey, ...placeholders.map((placeholder) => `${baseKey} ${placeholder}`)];
  });
  return [...new Set(signatures)].sort();
}

test('Maltese has the keys and placeholders of English', () => {
  expect(listSignatures(mt)).toEqual(listSignatures(en));
});

test('every Maltese plural has all five forms', () => {
  const keys = flattenMessages(mt).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => MALTESE_PLURAL_FORMS.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

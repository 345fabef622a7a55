import { getLocation, parse, parseTree, printParseErrorCode, type ParseError } from 'jsonc-parser';
import { plainWords } from '../catalogue/words';

const BYTE_ORDER_MARK = /^\ufeff/;
const UNDECODED = '\ufffd';

const HINTS: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  CommaExpected: 'a comma is missing before this point',
  ColonExpected: 'a colon is missing',
  ValueExpected: 'a value is missing, or there is a comma too many',
  PropertyNameExpected: 'a field name is missing, or there is a comma too many',
  CloseBraceExpected: 'a } is missing',
  CloseBracketExpected: 'a ] is missing',
  EndOfFileExpected: 'there is more after the ] that ends the list',
  UnexpectedEndOfString: 'a closing " is missing',
  InvalidEscapeCharacter: 'write / in place of \\',
  InvalidSymbol: 'write a plain number, or text in straight double quotes (")',
  InvalidCommentToken: 'the file cannot hold comments',
};

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A field's name as it is compared, so that "thumb_URL" is `thumbUrl`. */
export const lettersOf = (name: string): string => plainWords(name).replaceAll(' ', '');

/** Where a mistake is, such as `Record 3 ("sunrise"), level`. */
export function placeOf(index: number, record: unknown, field?: PropertyKey): string {
  const id = isRecord(record) && typeof record.id === 'string' ? ` (${JSON.stringify(record.id)})` : '';
  return `Record ${index + 1}${id}${field ? `, ${String(field)}` : ''}`;
}

const lineAt = (text: string, offset: number): number => text.slice(0, offset).split(/\r\n?|\n/).length;

/** Only the last of two would be read, so a record pasted inside another's brackets would take its place. */
function repeatedFields(text: string, records: unknown[]): string[] {
  return (parseTree(text)?.children ?? []).flatMap(({ type, children = [] }, index) => {
    if (type !== 'object') return [];
    const fields = children.map(({ children, offset }) => ({ name: String(children?.[0]?.value), offset }));
    const names = fields.map(({ name }) => lettersOf(name));
    const repeat = fields.find(({ name }, at) => names.indexOf(lettersOf(name)) < at);
    if (!repeat) return [];
    const place = placeOf(index, records[index], repeat.name);
    return `${place}: line ${lineAt(text, repeat.offset)} repeats this field: delete one, or put }, { between two records`;
  });
}

/** The records in the file's text. `JSON.parse` cannot say in which of them it stopped. */
export function parseRecords(fileText: string): { records: unknown[] } | { problems: string[] } {
  const text = fileText.replace(BYTE_ORDER_MARK, '');
  if (text.includes(UNDECODED)) {
    const line = lineAt(text, text.indexOf(UNDECODED));
    return { problems: [`Line ${line} has a character that cannot be read: save the file as UTF-8`] };
  }

  const errors: ParseError[] = [];
  const records: unknown = parse(text, errors, { disallowComments: true });
  if (!Array.isArray(records) || records.length === 0) {
    return { problems: ['The file must be a list of records: [ { … }, { … } ]'] };
  }
  const [first] = errors;
  if (!first) {
    const problems = repeatedFields(text, records);
    return problems.length > 0 ? { problems } : { records };
  }

  const [index, field] = getLocation(text, first.offset).path;
  const place = typeof index === 'number' ? placeOf(index, records[index], field) : 'The file';
  const hint = HINTS[printParseErrorCode(first.error)] ?? 'look for a stray character';
  return { problems: [`${place}: line ${lineAt(text, first.offset)} is not valid JSON: ${hint}`] };
}

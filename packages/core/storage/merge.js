const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isRecordList = (value) => Array.isArray(value) && value.every(isObject);

export const areAlike = (a, b) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

const byKey = (records = []) =>
  new Map(records.map((each) => [each.id ?? JSON.stringify(each), each]));

// A record is never split: a song's sections only fit its own beats.
const mergeRecords = (...lists) => {
  const [base, mine, theirs] = lists.map(byKey);
  return [...new Set([...theirs.keys(), ...mine.keys()])].flatMap((key) => {
    const isUntouched = areAlike(mine.get(key), base.get(key));
    return (isUntouched ? theirs : mine).get(key) ?? [];
  });
};

/**
 * Joins two states that grew apart from `base`, which may be unknown. Where
 * both changed the same record or setting, `mine` holds.
 */
export const mergeStates = (base, mine, theirs) => {
  if (areAlike(mine, base)) return theirs;
  if (areAlike(theirs, base)) return mine;
  if ([mine, theirs].every(isRecordList))
    return mergeRecords(base, mine, theirs);
  if (![mine, theirs].every(isObject)) return mine;
  return Object.fromEntries(
    Object.keys({ ...theirs, ...mine }).map((key) => [
      key,
      mergeStates(base?.[key], mine[key], theirs[key]),
    ]),
  );
};

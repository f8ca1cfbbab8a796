import { isRecordData, listGroups, type RecordData } from './recordCells';

function omitKeys(data: RecordData, known: object): RecordData {
  return Object.fromEntries(Object.entries(data).filter(([key]) => !(key in known)));
}

/**
 * Returns `data` with the fields and group keys of `storedData` that the schema dropped when it parsed it into
 * `storedRecord`. They come from a later release on another phone, which would take their loss for an edit.
 */
export function keepUnknownFields(
  tableName: string,
  data: RecordData,
  storedData: RecordData,
  storedRecord: object,
): RecordData {
  const knownFields: RecordData = { ...storedRecord };
  const result = { ...data, ...omitKeys(storedData, { ...knownFields, ...data }) };
  for (const group of listGroups(tableName)) {
    const [members, storedMembers, knownMembers] = [data[group], storedData[group], knownFields[group]];
    if (isRecordData(members) && isRecordData(storedMembers) && isRecordData(knownMembers))
      result[group] = { ...members, ...omitKeys(storedMembers, { ...knownMembers, ...members }) };
  }
  return result;
}

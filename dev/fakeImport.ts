import { ApiError } from '../src/services/api/apiError';
import type { ImportRow, ServerEntry } from '../src/services/api/types';
import type { PickedDocument } from '../src/services/types';
import { formatNumber } from '../src/shared/utils/phoneNumbers';
import { createForm, parseForm } from '../src/shared/utils/phoneEntryForm';

const HEADER_PREFIX = 'name,phone';

const classifyLine = (
  line: string,
  rowNumber: number,
  entries: ServerEntry[],
): ImportRow => {
  const [label = '', number, extension] = line.split(',');
  const { values, errors } = parseForm(
    createForm({ label, number, extension }),
  );
  const row = { rowNumber, label, values, duplicateOfRowNumber: null };
  if (!values) {
    const error = { message: Object.values(errors).join('. ') };
    return { ...row, status: 'error', storedEntry: null, error };
  }
  const storedEntry = entries.find(entry => entry.label === values.label);
  if (!storedEntry) {
    return { ...row, status: 'new', storedEntry: null, error: null };
  }
  const isUnchanged = formatNumber(storedEntry) === formatNumber(values);
  return {
    ...row,
    status: isUnchanged ? 'duplicate' : 'changed',
    values: {
      ...storedEntry,
      number: values.number,
      extension: values.extension,
    },
    storedEntry,
    error: null,
  };
};

/** Reads only an unquoted CSV file with the columns Name, Phone and optionally Extension. */
export const classifyFile = async (
  { formDataPart }: PickedDocument,
  entries: ServerEntry[],
): Promise<ImportRow[]> => {
  const text = formDataPart instanceof Blob ? await formDataPart.text() : '';
  const [header, ...lines] = text.trim().split(/\r?\n/);
  if (!header?.toLowerCase().startsWith(HEADER_PREFIX)) {
    throw new ApiError({
      kind: 'fileRefused',
      reason: 'The first row must be “Name,Phone,Extension”.',
    });
  }
  return lines.map((line, index) => classifyLine(line, index + 2, entries));
};

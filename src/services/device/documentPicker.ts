import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../types';

// Android providers also report a CSV file as plain text or as an Excel file.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

const toPickedDocument = (file: DocumentPickerResponse): PickedDocument => {
  const name = file.name ?? 'Spreadsheet';
  return {
    name,
    sizeBytes: file.size,
    // Android's networking module rejects a file part without a content type.
    formDataPart: {
      uri: file.uri,
      name,
      type: file.type ?? 'application/octet-stream',
    },
  };
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      return toPickedDocument(file);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

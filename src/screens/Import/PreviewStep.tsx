import { useCallback, useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { Card } from '../../components/common/Card';
import { CardCell } from '../../components/common/CardCell';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { ListHeading } from '../../components/phone/ListHeading';
import { listStyles } from '../../components/phone/listStyles';
import type { ImportPreview, ImportRow } from '../../services/api/types';
import { formatCount, keepUnitsAttached } from '../../shared/utils/text';
import { ImportFrame } from './ImportFrame';
import { PreviewRow } from './PreviewRow';

/** The rows that need attention come first. */
const SECTIONS: { key: ImportRow['status']; title: string; noun: string }[] = [
  { key: 'error', title: 'Skipped until fixed in the file', noun: 'to fix' },
  {
    key: 'changed',
    title: 'Changed: check the numbers to replace',
    noun: 'changed',
  },
  { key: 'new', title: 'New', noun: 'new' },
  { key: 'duplicate', title: 'Duplicates, skipped', noun: 'already listed' },
];

const getConfirmLabel = (addCount: number, replaceCount: number): string => {
  if (replaceCount === 0) {
    return `Add ${formatCount(addCount, 'number')}`;
  }
  return addCount === 0
    ? `Replace ${formatCount(replaceCount, 'number')}`
    : `Add ${addCount} and replace ${replaceCount}`;
};

interface Props {
  fileName: string;
  preview: ImportPreview;
  isBusy: boolean;
  errorMessage: string | undefined;
  onChooseFile: () => void;
  onConfirm: (preview: ImportPreview, replaceRowNumbers: number[]) => void;
}

export const PreviewStep = (props: Props) => {
  const { fileName, preview, isBusy, errorMessage } = props;
  const [selectedRowNumbers, setSelectedRowNumbers] = useState<number[]>([]);
  const toggleRow = useCallback(
    (rowNumber: number) =>
      setSelectedRowNumbers(numbers =>
        numbers.includes(rowNumber)
          ? numbers.filter(number => number !== rowNumber)
          : [...numbers, rowNumber],
      ),
    [],
  );
  const sections = useMemo(
    () =>
      SECTIONS.map(section => ({
        ...section,
        data: preview.rows.filter(row => row.status === section.key),
      })).filter(({ data }) => data.length > 0),
    [preview],
  );
  const addCount = sections.find(({ key }) => key === 'new')?.data.length ?? 0;

  const summary = (
    <View style={listStyles.block}>
      <Card>
        <ListRow
          icon="file-table-outline"
          title={fileName}
          subtitle={sections
            .map(({ data, noun }) =>
              keepUnitsAttached(`${data.length} ${noun}`),
            )
            .join(' · ')}
          trailing={
            <AppButton
              label="Change"
              accessibilityLabel="Change file"
              variant="text"
              isDisabled={isBusy}
              onPress={props.onChooseFile}
            />
          }
        />
      </Card>
      {preview.ignoredColumns.length > 0 && (
        <Notice
          tone="lab"
          icon="information"
          message={`Columns not imported: ${preview.ignoredColumns.join(', ')}`}
        />
      )}
    </View>
  );
  const hasNothingToImport = addCount + selectedRowNumbers.length === 0;
  const confirmButton = hasNothingToImport ? (
    <AppButton
      label="Choose another file"
      variant="outlined"
      isLarge
      isLoading={isBusy}
      onPress={props.onChooseFile}
    />
  ) : (
    <AppButton
      label={getConfirmLabel(addCount, selectedRowNumbers.length)}
      isLarge
      isLoading={isBusy}
      onPress={() => props.onConfirm(preview, selectedRowNumbers)}
    />
  );

  return (
    <ImportFrame errorMessage={errorMessage} button={confirmButton}>
      <SectionList
        sections={sections}
        extraData={selectedRowNumbers}
        keyExtractor={row => String(row.rowNumber)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={summary}
        renderSectionHeader={({ section }) => (
          <ListHeading>{section.title}</ListHeading>
        )}
        renderItem={({ item, index, section }) => (
          <CardCell
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <PreviewRow
              row={item}
              isSelected={selectedRowNumbers.includes(item.rowNumber)}
              onToggle={toggleRow}
            />
          </CardCell>
        )}
        contentContainerStyle={listStyles.content}
      />
    </ImportFrame>
  );
};

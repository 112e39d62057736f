import { mdiFileTableOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Chips, Cluster, TextField } from '@/components/common';
import { readPlayerList } from '@/golf/paste';
import { useAttempt } from '@/hooks/useAttempt';
import type { PastedList } from '@/hooks/usePastedList';
import { pickSpreadsheet } from '@/services/device/spreadsheets';
import type { Worksheet } from '@/services/device/workbook';
import { useLongPaste } from './useLongPaste';

/** Nobody types this much between two frames. */
const PASTED_LENGTH = 30;

export interface SourceWording {
  label: string;
  hint: string;
  placeholder: string;
  autoFocus?: boolean;
}

/** Where the text comes from: a paste, typing, or a sheet of a file. */
export function PasteSource({ list, hint, ...wording }: SourceWording & { list: PastedList }): ReactElement {
  const [sheets, setSheets] = useState<Worksheet[]>([]);
  const opening = useAttempt();
  const [failedOn, setFailedOn] = useState<string>();
  const isEmpty = list.text === '';

  function type(text: string): void {
    // The keyboard would hide the preview.
    if (text.length - list.text.length > PASTED_LENGTH) Keyboard.dismiss();
    list.setText(text);
  }

  // A file past the limit would stall the field.
  const field = useLongPaste(list.problem && list.sheetName ? '' : list.text, type);

  async function open(): Promise<void> {
    Keyboard.dismiss();
    setFailedOn(list.text);
    const picked = await pickSpreadsheet();
    if (picked.length === 0) return;
    setSheets(picked);
    // A workbook often starts with notes.
    const { text, name } =
      picked.find((sheet) => readPlayerList(sheet.text).table?.headings.some(Boolean)) ?? picked[0];
    list.setText(text, name);
  }

  return (
    <>
      <TextField
        {...wording}
        hint={isEmpty ? hint : undefined}
        error={(failedOn === list.text && opening.problem) || list.problem}
        {...field}
        onChangeText={type}
        autoCorrect={false}
        spellCheck={false}
        inputStyle={styles.input}
        multiline
      />
      {(isEmpty || sheets.length > 0) && (
        <Cluster>
          <Button
            variant="outlined"
            icon={mdiFileTableOutline}
            label="Open an Excel or CSV file"
            busy={opening.busy}
            onPress={() => void opening.run(open)}
          />
        </Cluster>
      )}
      {sheets.length > 1 && (
        <Chips
          label="Sheet"
          options={sheets.map(({ name }, value) => ({ value, label: name }))}
          value={sheets.findIndex(({ name }) => name === list.sheetName)}
          onChange={(nth) => list.setText(sheets[nth].text, sheets[nth].name)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 96, height: 96 } });

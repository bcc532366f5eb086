import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchDroppedFiles } from '../device/droppedFiles';
import { pickFiles } from '../device/pickFiles';
import { checkFileSize } from '../utils/spreadsheet/fileSize';
import { importInBackground } from '../utils/xlsform/importInBackground';
import { TEMPLATE } from '../utils/xlsform/template';
import { reportError } from './feedback';
import { saveWorkbook } from './spreadsheets';
import { useAction } from './useAction';

export const IMPORT_STEPS = ['reading', 'building', 'checking'];

const isWorkbook = ({ name }) => !/\.csv$/i.test(name);

export const downloadTemplate = () => saveWorkbook('questionnaire.xlsx', TEMPLATE);

/** Reads the files that the user picks or drops. Lists stay until a workbook of another name comes. */
export function useFormImport() {
  const [files, setFiles] = useState([]);
  const [step, setStep] = useState(IMPORT_STEPS[0]);
  const [result, setResult] = useState(null);
  const focused = useIsFocused();

  const { run, busy, error } = useAction(async (chosen) => {
    if (!chosen.length) return;
    setResult(null);
    setStep(IMPORT_STEPS[0]);
    chosen.forEach(checkFileSize);
    const added = await Promise.all(
      chosen.map(async ({ name, size, read }) => ({ name, bytes: await read(0, size) })),
    );
    const kept = files.filter(({ name }) => !added.some((file) => file.name === name));
    const all = added.some(isWorkbook) && kept.some(isWorkbook) ? added : [...kept, ...added];
    setFiles(all);
    const imported = await importInBackground(all, setStep);
    setResult({
      ...imported,
      title: imported.title ?? all.find(isWorkbook).name.replace(/\.\w+$/, ''),
    });
  });

  useEffect(() => (focused ? watchDroppedFiles(run) : undefined), [focused, run]);

  const pick = () => pickFiles({ multiple: true }).then(run, reportError);
  return { fileNames: files.map(({ name }) => name), step, result, busy, error, pick };
}

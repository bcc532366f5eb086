import { useState } from 'react';
import { readJoinCode, showJoinCode } from '../../functions/contract/joinCode.js';
import { useTranslator } from '../../stores/settings';
import { askToJoin } from '../../stores/team/joining';
import { useAction } from '../../stores/useAction';
import { useEnterOrg } from '../../stores/useEnterOrg';
import Button from '../Button';
import BarcodeScanner from '../media/BarcodeScanner';
import TextField from '../TextField';

export default function CodeForm({ initialCode = '' }) {
  const { t, describeError } = useTranslator();
  const enterOrg = useEnterOrg();
  const [typed, setTyped] = useState(initialCode);
  const [isScanning, setIsScanning] = useState(false);
  const { run, busy, error } = useAction(async (text = typed) => {
    const membership = await askToJoin(text);
    if (membership) await enterOrg(membership.org_id);
  });

  function takeScan(text) {
    const code = readJoinCode(text);
    if (code) setTyped(showJoinCode(code));
    setIsScanning(false);
    run(text);
  }

  return (
    <>
      <TextField
        label={t('joining.code')}
        hint={t('joining.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        error={error && describeError(error)}
        onChangeText={setTyped}
        onSubmitEditing={() => run()}
      />
      <Button title={t('joining.ask')} busy={busy} onPress={run} />
      <Button
        variant="secondary"
        icon="scan-outline"
        title={t('joining.scan')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <BarcodeScanner onScan={takeScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}

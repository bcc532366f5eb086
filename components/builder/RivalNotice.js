import { useState } from 'react';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Notice from '../Notice';

/**
 * Says that other work stands in the draft's way, and opens the dialog `children(close)` about it:
 * on request, and by itself for each new `cause`.
 */
export default function RivalNotice({ text, cause, children }) {
  const { t } = useTranslator();
  const [dialog, setDialog] = useState({ isOpen: false });
  const isOpen = dialog.isOpen || Boolean(cause && cause !== dialog.cause);
  return (
    <Notice tone="warning" text={text}>
      <Button
        variant="secondary"
        title={t('builder.seeAndChoose')}
        onPress={() => setDialog({ cause, isOpen: true })}
      />
      {isOpen && children(() => setDialog({ cause, isOpen: false }))}
    </Notice>
  );
}

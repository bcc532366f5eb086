import { useState } from 'react';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Dialog from '../Dialog';
import Notice from '../Notice';
import Text from '../Text';

/**
 * Says that other work stands in the draft's way, shows it in `children`, and asks which to keep.
 * `words` is its part of the locales. Each new `cause` opens the question by itself.
 */
export default function RivalNotice({ words, params, cause, onChoose, children }) {
  const { t } = useTranslator();
  const [dialog, setDialog] = useState({ isOpen: false });
  const isOpen = cause && cause !== dialog.cause ? true : dialog.isOpen;
  const close = () => setDialog({ cause, isOpen: false });
  const say = (part) => t(`builder.${words}.${part}`, params);
  const choice = (part) => ({
    title: say(part),
    onPress() {
      close();
      onChoose({ keepMine: part === 'mine' });
    },
  });

  return (
    <Notice tone="warning" text={say('notice')}>
      <Button
        variant="secondary"
        title={t('builder.seeAndChoose')}
        onPress={() => setDialog({ cause, isOpen: true })}
      />
      {isOpen && (
        <Dialog
          title={say('title')}
          width={560}
          onClose={close}
          actions={
            <>
              <Button variant="secondary" {...choice('theirs')} />
              <Button variant="danger" {...choice('mine')} />
            </>
          }
        >
          <Text>{`${say('notice')} ${say('body')}`}</Text>
          {children}
        </Dialog>
      )}
    </Notice>
  );
}

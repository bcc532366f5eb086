import { useTranslator } from '../../stores/settings';
import Notice from '../Notice';
import Text from '../Text';

export default function UploadReport({ report: { uploaded, count, total, problems, unknown } }) {
  const { t, formatNumber } = useTranslator();
  return (
    <>
      {uploaded ? (
        <Notice
          tone="success"
          text={t('translating.uploaded', {
            amount: formatNumber(count),
            total: formatNumber(total),
          })}
        />
      ) : (
        <Notice
          tone="danger"
          text={problems.length ? t('translating.refused') : t('translating.empty')}
        >
          {problems.map(({ row, code, params }) => (
            <Text key={row}>{t(`translating.problems.${code}`, { row, ...params })}</Text>
          ))}
        </Notice>
      )}
      {unknown.length > 0 && (
        <Notice tone="warning" text={t('translating.unknown', { rows: unknown.join(', ') })} />
      )}
    </>
  );
}

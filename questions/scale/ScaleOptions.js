import RangeFields from '../../components/builder/RangeFields';
import ValueField from '../../components/builder/ValueField';
import { scaleOf } from '../../functions/engine/index.js';

const USUAL = scaleOf({});

export default function ScaleOptions() {
  return (
    <>
      <RangeFields placeholders={USUAL} />
      <ValueField numeric field="step" placeholder={String(USUAL.step)} />
    </>
  );
}

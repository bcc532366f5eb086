import { StyleSheet } from 'react-native';
import Select from '../Select';

/** One of the `options`, or '' for the first choice, which is named `any`. */
export default function Filter({ any, options, ...props }) {
  return (
    <Select
      hideLabel
      options={[{ value: '', label: any }, ...options]}
      style={styles.filter}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ filter: { width: 160 } });

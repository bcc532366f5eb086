export default {
  export_no_versions: 'This survey has no published version in that range.',
  export_too_large:
    'The file would be larger than the limit of %{limit} MB. Export a shorter date range at a time.',
  excel_rows: 'The sheet “%{sheet}” needs more than the %{limit} rows that Excel allows.',
  excel_columns: 'The sheet “%{sheet}” needs more than the %{limit} columns that Excel allows.',
  excel_cell:
    'Column “%{column}” of the sheet “%{sheet}” holds a text longer than the %{limit} characters that Excel allows.',
};

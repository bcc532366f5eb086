/** A small XLSForm to start from. */
export const TEMPLATE = {
  survey: [
    [
      'type',
      'name',
      'label::English (en)',
      'label::Thai (th)',
      'required',
      'relevant',
      'constraint',
      'constraint_message',
      'hint',
      'default',
      'calculation',
      'choice_filter',
      'appearance',
      'min',
      'max',
      'max_repeats',
      'baseline',
    ],
    ['text', 'name', 'What is your name?', 'คุณชื่ออะไร', 'yes'],
    ['integer', 'age', 'How old are you?', 'คุณอายุเท่าไร', 'yes', '', '. >= 0 and . <= 120'],
    ['select_one yes_no', 'farms', 'Do you farm?', 'คุณทำการเกษตรหรือไม่'],
    ['decimal', 'hectares', 'How many hectares?', 'กี่เฮกตาร์', '', "${farms} = 'yes'"],
    ['geopoint', 'place', 'Record the location', 'บันทึกตำแหน่ง'],
  ],
  choices: [
    ['list_name', 'name', 'label::English (en)', 'label::Thai (th)'],
    ['yes_no', 'yes', 'Yes', 'ใช่'],
    ['yes_no', 'no', 'No', 'ไม่ใช่'],
  ],
  settings: [
    ['form_title', 'default_language', 'instance_name'],
    ['My survey', 'English (en)', '${name}'],
  ],
};

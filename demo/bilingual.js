export const text = (en, th) => ({ en, th });
export const choice = (value, en, th, columns) => ({ value, label: text(en, th), ...columns });
export const ask = (type, key, en, th, fields) => ({ type, key, label: text(en, th), ...fields });

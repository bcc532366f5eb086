/** Thai counts Buddhist years. Every other language keeps the calendar that answers are stored in. */
export const calendarOf = (language) => (language === 'th' ? 'buddhist' : 'gregory');

export const exportStrings = {
  records: {
    title: 'Export records',
    hint: 'A CSV file for spreadsheets',
    fileName: '{{plate}} records.csv',
  },
  account: {
    title: 'Export your data',
    hint: 'Everything, as a JSON file',
    fileName: 'Tickover data.json',
  },
  preparing: 'Preparing your file…',
  offline: "You're offline. Connect to export.",
  failed: "We couldn't make that file. Check your signal and try again.",
};

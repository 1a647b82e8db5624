export const TABS = [
  { name: 'index', title: 'Scan', icon: 'scan', symbol: 'qrcode.viewfinder' },
  { name: 'create', title: 'Create', icon: 'add-circle', symbol: 'plus.circle' },
  { name: 'library', title: 'Library', icon: 'albums', symbol: 'rectangle.stack' },
  { name: 'pdf', title: 'PDF', icon: 'document-text', symbol: 'doc.text' },
  { name: 'more', title: 'More', icon: 'grid', symbol: 'square.grid.2x2' },
];

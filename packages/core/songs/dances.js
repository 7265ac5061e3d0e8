export const DANCES = ['salsa', 'bachata', 'merengue', 'kizomba', 'rumba'];

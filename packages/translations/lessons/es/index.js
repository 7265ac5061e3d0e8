import bachata from './bachata.json' with { type: 'json' };
import kizomba from './kizomba.json' with { type: 'json' };
import merengue from './merengue.json' with { type: 'json' };
import rumba from './rumba.json' with { type: 'json' };
import salsa from './salsa.json' with { type: 'json' };

export const es = { ...salsa, ...bachata, ...merengue, ...kizomba, ...rumba };

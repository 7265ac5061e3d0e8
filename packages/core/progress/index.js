export * from './charts.js';
export * from './streaks.js';

export const COURSES = ['appointment', 'meeting'];
export const PHASES = [1, 2, 3, 4, 5];
export const SKILL_IDS = ['industry', 'steps', 'situation', 'comeback', 'product'];

/** Screen names. The comments list each screen's route params. */
export const ROUTES = {
  onboarding: 'Onboarding',
  tabs: 'Tabs',
  home: 'Home',
  learn: 'Learn',
  salary: 'Salary',
  settings: 'Settings',

  situationPractice: 'SituationPractice',
  flowBuilder: 'FlowBuilder', // { phase }
  replyEditor: 'ReplyEditor', // { phase, stepIndex }
  readAloud: 'ReadAloud', // { phase } for one flow, { objectionsOnly: true }, or none for the course
  quickComeback: 'QuickComeback', // { startImmediately? }
  objections: 'Objections',
  objectionEditor: 'ObjectionEditor', // { objectionId? }

  orderSteps: 'OrderSteps',
  industries: 'Industries',
  industry: 'Industry', // { industryId }
  book: 'Book', // { bookId }
  bookTimer: 'BookTimer', // { bookId }
  quiz: 'Quiz', // { bookId }
  reviewQueue: 'ReviewQueue',
  products: 'Products',
  product: 'Product', // { productId }
  productEditor: 'ProductEditor', // { productId? }
  productSummary: 'ProductSummary', // { productId }
  productReadAloud: 'ProductReadAloud', // { productId }
  productRecite: 'ProductRecite', // { productId }
  mindset: 'Mindset',
  salesSkill: 'SalesSkill',
  salesOs: 'SalesOs',

  goals: 'Goals', // { status? }
  goalEditor: 'GoalEditor', // { goalId? }
  weeklyReview: 'WeeklyReview',
  pastReviews: 'PastReviews',
  progress: 'Progress',
  studyLog: 'StudyLog', // { month? }
  sessionEditor: 'SessionEditor', // { session? }
  reminders: 'Reminders',

  salaryEditor: 'SalaryEditor', // { salaryMonthId? }
  salaryHistory: 'SalaryHistory',
  bonusEditor: 'BonusEditor', // { bonusId? }

  birthYear: 'BirthYear',
  verification: 'Verification',
  privacy: 'Privacy',
  exportData: 'ExportData',
  restoreData: 'RestoreData',
};

/** The screen on which each skill is drilled. */
export const SKILL_ROUTES = {
  industry: ROUTES.industries,
  steps: ROUTES.orderSteps,
  situation: ROUTES.situationPractice,
  comeback: ROUTES.quickComeback,
  product: ROUTES.products,
};

/** The screen of each week of a product's programme. */
export const PRODUCT_WEEK_ROUTES = {
  1: ROUTES.productSummary,
  2: ROUTES.productReadAloud,
  3: ROUTES.productRecite,
};

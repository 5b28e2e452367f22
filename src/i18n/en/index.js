import comeback from './comeback.json';
import common from './common.json';
import goals from './goals.json';
import home from './home.json';
import industry from './industry.json';
import learn from './learn.json';
import mindset from './mindset.json';
import objections from './objections.json';
import onboarding from './onboarding.json';
import player from './player.json';
import products from './products.json';
import progress from './progress.json';
import reminders from './reminders.json';
import review from './review.json';
import salary from './salary.json';
import settings from './settings.json';
import situation from './situation.json';
import steps from './steps.json';
import studyLog from './studyLog.json';

export default {
  comeback,
  common,
  goals,
  home,
  industry,
  learn,
  mindset,
  objections,
  onboarding,
  player,
  products,
  progress,
  reminders,
  review,
  salary,
  settings,
  situation,
  steps,
  studyLog,
};

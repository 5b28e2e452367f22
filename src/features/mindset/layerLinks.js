import { ROUTES, SKILL_ROUTES } from '../../components/routes';

function createSkillLink(skillId) {
  return { route: SKILL_ROUTES[skillId], icon: skillId, labelKey: `common:skill.${skillId}` };
}

/** The screens on which each layer of the Sales OS is trained. */
export const LAYER_LINKS = {
  mindset: [{ route: ROUTES.mindset, icon: 'mindset', labelKey: 'common:screen.mindset' }],
  knowledge: ['industry', 'product'].map(createSkillLink),
  structure: ['steps'].map(createSkillLink),
  response: ['situation', 'comeback'].map(createSkillLink),
};

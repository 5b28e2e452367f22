import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { IconAction, Notice, sizes, Stack } from '../../../design-system';
import { getSituationTree } from '../../../content/situations';
import { createStep, findNextNode, findOption, hasDraft, isComplete } from '../../../domain/flow';
import { useDialog } from '../../../hooks/useDialog';
import { useSave } from '../../../hooks/useSave';
import { useLocale } from '../../../i18n';
import { saveCompleteFlow, saveFlowDraft } from '../../../stores/flows';
import { BuilderFooter } from '../components/BuilderFooter';
import { BuiltStep } from '../components/BuiltStep';
import { NextTurn } from '../components/NextTurn';
import { RevisionNotice } from '../components/RevisionNotice';
import { useFlowEditing } from '../hooks';

export function FlowBuilderScreen({ navigation, route }) {
  const { phase } = route.params;
  const { t, language } = useLocale('situation');
  const dispatch = useDispatch();
  const save = useSave();
  const { confirm } = useDialog();
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const { course, flow, steps } = useFlowEditing(phase);
  const tree = getSituationTree(language, course, phase);
  const nextNode = findNextNode(tree, steps);

  const setSteps = newSteps => dispatch(saveFlowDraft({ course, phase, steps: newSteps }));
  const appendStep = option => setSteps([...steps, createStep(nanoid(), nextNode, option)]);

  function askQuestion(name) {
    return confirm({
      title: t(`question.${name}.title`),
      message: t(`question.${name}.message`),
      confirmLabel: t(`question.${name}.confirm`),
    });
  }

  async function removeLastStep() {
    const lastStep = steps[steps.length - 1];
    const isSaved = isComplete(flow) && flow.steps.some(({ id }) => id === lastStep.id);
    const losesWording = !isSaved && lastStep.reply !== findOption(tree, lastStep)?.text;
    if (!losesWording || (await askQuestion('stepBack'))) setSteps(steps.slice(0, -1));
  }

  async function restartFlow() {
    if (!hasDraft(flow) || (await askQuestion('startOver'))) setSteps([]);
  }

  async function saveFlow() {
    if (isComplete(flow) && !(await askQuestion('replace'))) return;
    save(saveCompleteFlow({ course, phase }));
    navigation.popTo(ROUTES.situationPractice);
  }

  // Leaves the end of the previous reply in view above the customer's new line.
  function scrollToNextTurn(event) {
    if (!hasDraft(flow)) return;
    const y = Math.max(0, event.nativeEvent.layout.y - 2 * sizes.thumbButton);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <StackPage
      title={t(`common:phase.${phase}`)}
      subtitle={t(`common:course.${course}`)}
      scrollRef={scrollRef}
      headerAction={
        steps.length > 0 && (
          <IconAction icon="retry" label={t('question.startOver.confirm')} onPress={restartFlow} />
        )
      }
      footer={
        steps.length > 0 && (
          <BuilderFooter
            isSaved={!hasDraft(flow)}
            canSave={!nextNode}
            onStepBack={removeLastStep}
            onSave={saveFlow}
            onReadAloud={() => navigation.navigate(ROUTES.readAloud, { phase })}
          />
        )
      }
    >
      {flow?.draftSteps && <RevisionNotice onRevert={() => setSteps(flow.steps)} />}
      {steps.map((step, stepIndex) => (
        <BuiltStep
          key={step.nodeId}
          step={step}
          approach={findOption(tree, step)?.approach}
          onEdit={() => navigation.navigate(ROUTES.replyEditor, { phase, stepIndex })}
        />
      ))}
      <Stack key={steps.length} onLayout={scrollToNextTurn}>
        {nextNode && <NextTurn node={nextNode} onChoose={appendStep} />}
        {!nextNode && hasDraft(flow) && <Notice tone="success" message={t('reachedEnd')} />}
      </Stack>
    </StackPage>
  );
}

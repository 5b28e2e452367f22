import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { PlayerPage } from '../../../components/player/PlayerPage';
import { StackPage } from '../../../components/StackPage';
import { Button, Row } from '../../../design-system';
import { toSummaryLines } from '../../../domain/product';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { recordRead } from '../../../stores/products';
import { ReadResult } from '../components/ReadResult';
import { formatReadCount } from '../formatReadCount';
import { useStudiedProduct } from '../hooks';

export function ProductReadAloudScreen({ navigation, route }) {
  const { t } = useLocale('products');
  const dispatch = useDispatch();
  const product = useStudiedProduct(route.params.productId);
  const lines = useMemo(() => toSummaryLines(product.week1Summary), [product.week1Summary]);
  const [isLoop] = useSetting('playerLoop');
  // What logged the latest read: 'playback', 'button', or null before the first.
  const [readSource, setReadSource] = useState(null);
  const loggedProductRef = useRef(null);

  function logRead(source) {
    // Two taps, or a tap and the end of playback, can both arrive before the next render.
    if (loggedProductRef.current === product) return;
    loggedProductRef.current = product;
    dispatch(recordRead(product.id));
    setReadSource(source);
  }

  const heading = {
    title: t('week.2.title'),
    subtitle: `${formatReadCount(t, product.week2Reads)} · ${product.name}`,
  };
  const doneButton = (
    <Button fill label={t('common:action.done')} onPress={() => navigation.goBack()} />
  );

  // Unmounting the player ends its playback, which would otherwise log the same read again.
  if (readSource === 'button') {
    const footer = (
      <Row align="stretch">
        <Button
          fill
          kind="soft"
          icon="retry"
          label={t('read.again')}
          onPress={() => setReadSource(null)}
        />
        {doneButton}
      </Row>
    );
    return (
      <StackPage {...heading} footer={footer}>
        <ReadResult product={product} />
      </StackPage>
    );
  }

  // A loop has no result page between passes, so the button would repeat the read just logged.
  const playingAction =
    isLoop && readSource === 'playback' ? (
      <Row>{doneButton}</Row>
    ) : (
      <Button
        kind="soft"
        icon="check"
        label={t('read.confirm')}
        onPress={() => logRead('button')}
      />
    );
  return (
    <PlayerPage
      {...heading}
      lines={lines}
      onFinish={() => logRead('playback')}
      playingAction={playingAction}
      finishedAction={doneButton}
    >
      <ReadResult product={product} />
    </PlayerPage>
  );
}

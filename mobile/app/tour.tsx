import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";
import logo from "@/assets/art/logo.svg";
import { Art } from "@/components/Art";
import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import { Screen } from "@/components/Screen";
import { TOUR, TourCard } from "@/components/sign-in/TourCard";
import { Text } from "@/components/Text";
import { TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { finishTour } from "@/stores/preferences";

export function TourScreen(): ReactElement {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const [current, setCurrent] = useState(0);
  const isLast = current === TOUR.length - 1;

  function next(): void {
    carousel.current?.scrollTo({ index: current + 1, animated: true });
    setCurrent(current + 1);
  }

  const header = (
    <Row style={styles.brand}>
      <Art source={logo} width={32} height={32} />
      <Text variant="cardTitle" fill>
        Wagday
      </Text>
      {!isLast && <Button label="Skip" variant="text" onPress={finishTour} />}
    </Row>
  );
  const footer = (
    <>
      <Row
        accessible
        role="img"
        aria-label={`Card ${current + 1} of ${TOUR.length}`}
        style={styles.dots}
      >
        {TOUR.map((_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index === current
                ? { width: 26, backgroundColor: theme.accent }
                : { backgroundColor: theme.outline },
            ]}
          />
        ))}
      </Row>
      <Button label={isLast ? "Done" : "Next"} onPress={isLast ? finishTour : next} />
    </>
  );
  return (
    <Screen fixed header={header} footer={footer}>
      <GestureHandlerRootView>
        <Carousel
          ref={carousel}
          data={TOUR}
          loop={false}
          itemSize={width}
          style={styles.cards}
          onSnapToItem={setCurrent}
          renderItem={({ item, index }) => <TourCard stop={item} isCurrent={index === current} />}
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { minHeight: TARGET },
  cards: { flex: 1 },
  dots: { justifyContent: "center", marginBottom: 20 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

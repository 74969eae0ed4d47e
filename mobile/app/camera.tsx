import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { PRONOUNS } from "@wagday/core";
import { CameraView, useCameraPermissions } from "expo-camera";
import { StatusBar } from "expo-status-bar";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { AppState, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, IconButton } from "@/components/Button";
import { Gone } from "@/components/Gone";
import { CameraControls } from "@/components/scan/CameraControls";
import { FramingGuide } from "@/components/scan/FramingGuide";
import { Screen, TitleBar } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { AREA_GUIDES } from "@/constants/scan-areas";
import { DARK } from "@/constants/theme";
import { useDog } from "@/hooks/useDog";
import { ThemeContext } from "@/hooks/useTheme";
import type { ScanSubject } from "@/lib/api/scans";
import { showNote } from "@/lib/notes";
import { toUploadJpeg } from "@/lib/pick-photo";
import { services } from "@/lib/services";
import {
  discardDraft,
  draftFromGallery,
  startDraft,
  updateDraft,
  type ScanDraft,
} from "@/stores/scan-drafts";

const cameraFailed = (): void =>
  showNote({
    title: "The camera didn’t answer.",
    text: "Try again, or use the gallery.",
    isTrouble: true,
  });

export function CameraScreen({
  route,
}: StaticScreenProps<ScanSubject & { retakes?: ScanDraft }>): ReactElement {
  const { retakes, ...subject } = route.params;
  const navigation = useNavigation();
  const dog = useDog(subject.dogId)?.dog;
  const isTall = useWindowDimensions().height > 700;
  const camera = useRef<CameraView>(null);
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [isReady, setReady] = useState(false);
  const [usesFlash, setUsesFlash] = useState(false);
  // The owner may be coming back from Settings.
  useEffect(() => {
    const resume = AppState.addEventListener(
      "change",
      (state) => state === "active" && checkPermission(),
    );
    return () => resume.remove();
  }, [checkPermission]);
  if (!dog) return <Gone />;

  async function open(draftId: string | null): Promise<void> {
    if (!draftId) return;
    // The dog's signs haven't changed. The old photo goes only if it was judged of no use.
    if (
      retakes &&
      (await updateDraft(draftId, { answers: retakes.answers })) &&
      retakes.result?.urgency === null
    ) {
      await discardDraft(retakes);
    }
    navigation.dispatch(StackActions.replace("ScanDraft", { draftId, isNew: true }));
  }
  const shoot = (): unknown =>
    camera.current
      ?.takePictureAsync()
      .then(toUploadJpeg)
      .then((uri) => startDraft(subject, uri))
      .then(open, cameraFailed);
  const pick = (): void => void draftFromGallery(subject).then(open);

  const { he } = PRONOUNS[dog.sex];
  const flash = subject.area !== "eyes" && (
    <IconButton
      label={`Turn the flash ${usesFlash ? "off" : "on"}`}
      icon={usesFlash ? "flash" : "flash-off"}
      onPress={() => setUsesFlash(!usesFlash)}
    />
  );
  const footer = (
    <>
      {isTall && (
        <Text variant="secondary" color="textSoft" centered style={styles.advice}>
          If {he} pulls away, try again when {he}’s sleepy.
        </Text>
      )}
      <CameraControls isReady={isReady} onShutter={shoot} onGallery={pick} />
    </>
  );
  return (
    <>
      <StatusBar style="light" />
      <ThemeContext value={DARK}>
        <Screen
          fixed
          header={
            <TitleBar
              closes
              title={`${dog.name}’s ${AREA_GUIDES[subject.area].noun}`}
              action={flash}
            />
          }
          footer={footer}
        >
          <View style={styles.view}>
            {permission?.granted && (
              <CameraView
                ref={camera}
                facing="back"
                flash={usesFlash ? "on" : "off"}
                onCameraReady={() => setReady(true)}
                onMountError={cameraFailed}
                style={styles.view}
              />
            )}
            <FramingGuide area={subject.area} />
          </View>
        </Screen>
      </ThemeContext>
      {permission?.status === "denied" && (
        <Sheet
          picture="camera-off-outline"
          title="The camera is switched off"
          text="Wagday uses it only for photos you choose to take. A picture from your gallery works just as well."
          closeLabel="Not now"
          onClose={navigation.goBack}
          actions={
            <>
              <Button label="Choose from gallery" onPress={pick} />
              <Button label="Open Settings" variant="tint" onPress={services.openSettings} />
            </>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  advice: { paddingVertical: 8 },
});

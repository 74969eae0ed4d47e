import { LIMITS, TRIAL_DAYS } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import logo from "@/assets/art/logo.svg";
import twoDogs from "@/assets/art/two-dogs.svg";
import { Art } from "@/components/Art";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Waiting } from "@/components/EmptyState";
import { LegalLinks } from "@/components/LegalLinks";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { CodeField } from "@/components/sign-in/CodeField";
import { Heading, Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useSignIn } from "@/hooks/useSignIn";
import { useSession } from "@/stores/session";

export function SignInScreen(): ReactElement {
  const { sentTo, isOpeningLink, trouble, sendLink, enterCode, startOver } = useSignIn();
  const { notice } = trouble;
  const [email, setEmail] = useState(useSession(({ endedFor }) => endedFor) ?? "");
  const [code, setCode] = useState("");

  function send(): Promise<void> {
    setCode("");
    return sendLink(email);
  }
  function changeEmail(text: string): void {
    setEmail(text);
    startOver();
  }

  const footer = (
    <View>
      <Text variant="secondary" color="textSoft" centered>
        Your first {TRIAL_DAYS} days are free.
      </Text>
      <LegalLinks />
    </View>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.welcome}>
        <Art source={logo} height={72} />
        <Heading variant="hero" parts={["Welcome to ", "Wagday"]} />
        <Text color="textSoft" centered>
          {"No password to remember.\nWe email you a link to sign in."}
        </Text>
      </View>
      {isOpeningLink ? (
        <Waiting text="Signing you in…" />
      ) : (
        <>
          <TextField
            label="Email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={email}
            error={trouble.email}
            onChange={changeEmail}
            onSubmitEditing={send}
          />
          {notice && (
            <Notice
              tone="warm"
              icon="timer-sand"
              title={notice.title}
              action={notice.retry && { label: "Try again", onPress: notice.retry }}
            >
              {notice.text}
            </Notice>
          )}
          {sentTo ? (
            <Card icon="email-check-outline" label="Link sent">
              <Text variant="cardTitle">Check your email</Text>
              <Text variant="cardBody" color="textSoft">
                Tap the link on this phone, or type the code from the same email.
              </Text>
              <CodeField
                length={LIMITS.codeLength}
                value={code}
                error={trouble.code}
                onChange={setCode}
                onSubmit={() => enterCode(code)}
              />
              <Button label="Sign in" onPress={() => enterCode(code)} />
              <Button label="Send a new link" variant="text" onPress={send} />
            </Card>
          ) : (
            <>
              <Button label="Email me a link" onPress={send} />
              <View style={styles.art}>
                <Art source={twoDogs} height={150} />
              </View>
            </>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: 8, paddingTop: 28, paddingBottom: 8 },
  art: { flexGrow: 1, justifyContent: "center" },
});

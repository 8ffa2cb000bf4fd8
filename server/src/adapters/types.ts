export type Clock = { getNow(): Date };

export type Mail = { to: string; subject: string; text: string };
export type MailSender = { sendMail(mail: Mail): Promise<void> };

export type Sms = { to: string; text: string };
export type SmsSender = { sendSms(sms: Sms): Promise<void> };

export type PushMessage = {
  pushToken: string;
  title: string;
  body: string;
  data: {
    notificationId: string;
    kind: string;
    clubId: string;
    link: string;
    conversationId: string | null;
  };
};
export type PushSender = { sendPushMessages(messages: PushMessage[]): Promise<void> };

export const WEATHER_CONDITIONS = ["clear", "partly_cloudy", "cloudy", "rain", "storm"] as const;
export type Coordinates = { latitude: number; longitude: number };
export type HourlyForecast = {
  startsAt: Date;
  condition: (typeof WEATHER_CONDITIONS)[number];
  temperatureCelsius: number;
  rainProbabilityPercent: number;
  windSpeedKph: number;
};
export type WeatherProvider = {
  getHourlyForecasts(coordinates: Coordinates, signal: AbortSignal): Promise<HourlyForecast[]>;
};

export type NewsArticle = { title: string; source: string; url: string; publishedAt: Date };
export type NewsProvider = {
  listArticles(language: string, signal: AbortSignal): Promise<NewsArticle[]>;
};

/** Everything outside the process except PostgreSQL. `null` means that none is configured. */
export type Adapters = {
  clock: Clock;
  mailSender: MailSender;
  smsSender: SmsSender | null;
  pushSender: PushSender | null;
  weatherProvider: WeatherProvider | null;
  newsProvider: NewsProvider | null;
};

import { sendJson, startFakeServer, type FakeServer } from './httpServer';
import { createSampleForecast } from './sampleWeather';

const NULL_DAY_INDEX = 2;

const ERROR_STATUS_BY_SCENARIO: Record<string, number> = {
  'bad-request': 400,
  'rate-limited': 429,
  unavailable: 503,
};

function createPointForecast(hasNulls: boolean): object {
  const now = new Date();
  const days = createSampleForecast(now);
  return {
    utc_offset_seconds: -60 * now.getTimezoneOffset(),
    daily: {
      time: days.map((day) => day.date),
      temperature_2m_min: days.map((day) => day.tMin),
      temperature_2m_max: days.map((day) => day.tMax),
      precipitation_sum: days.map((day, index) =>
        hasNulls && index === NULL_DAY_INDEX ? null : day.rainMm,
      ),
    },
  };
}

/** Speaks Open-Meteo's `/v1/forecast` protocol. Scenarios: ok, nulls, truncated and the errors above. */
export function startFakeForecastSource(port = 0): Promise<FakeServer> {
  return startFakeServer(({ scenario, path, query }, response) => {
    const latitudes = query.get('latitude')?.split(',');
    const errorStatus = ERROR_STATUS_BY_SCENARIO[scenario];
    if (errorStatus || path !== '/v1/forecast' || latitudes === undefined) {
      sendJson(response, errorStatus ?? 400, {
        error: true,
        reason: `scenario=${scenario}, path=${path}`,
      });
      return;
    }

    const points = latitudes.map(() => createPointForecast(scenario === 'nulls'));
    // /v1/forecast returns an object when `latitude` has one value, else an array.
    const body = JSON.stringify(points.length === 1 ? points[0] : points);
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(scenario === 'truncated' ? body.slice(0, body.length / 2) : body);
  }, port);
}

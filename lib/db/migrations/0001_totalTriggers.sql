CREATE TRIGGER addSessionToTotals AFTER INSERT ON sessionSummaries BEGIN
  INSERT INTO dailyTotals (localDate, activity, sessionCount, durationSec, count, calories)
  VALUES (NEW.localDate, NEW.activity, 1, NEW.durationSec, NEW.ownCount, NEW.calories)
  ON CONFLICT (localDate, activity) DO UPDATE SET
    sessionCount = sessionCount + 1,
    durationSec = durationSec + NEW.durationSec,
    count = count + NEW.ownCount,
    calories = calories + NEW.calories;
  INSERT INTO lifetimeTotals (activity, sessionCount, durationSec, count, calories)
  VALUES (NEW.activity, 1, NEW.durationSec, NEW.ownCount, NEW.calories)
  ON CONFLICT (activity) DO UPDATE SET
    sessionCount = sessionCount + 1,
    durationSec = durationSec + NEW.durationSec,
    count = count + NEW.ownCount,
    calories = calories + NEW.calories;
END;
--> statement-breakpoint
CREATE TRIGGER subtractSessionFromTotals AFTER DELETE ON sessionSummaries BEGIN
  UPDATE dailyTotals SET
    sessionCount = sessionCount - 1,
    durationSec = durationSec - OLD.durationSec,
    count = count - OLD.ownCount,
    calories = max(0, calories - OLD.calories)
  WHERE localDate = OLD.localDate AND activity = OLD.activity;
  DELETE FROM dailyTotals WHERE localDate = OLD.localDate AND activity = OLD.activity AND sessionCount = 0;
  UPDATE lifetimeTotals SET
    sessionCount = sessionCount - 1,
    durationSec = durationSec - OLD.durationSec,
    count = count - OLD.ownCount,
    calories = max(0, calories - OLD.calories)
  WHERE activity = OLD.activity;
  DELETE FROM lifetimeTotals WHERE activity = OLD.activity AND sessionCount = 0;
END;

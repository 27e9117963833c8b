"""The app's `cheques` locale files hold the same texts for local notifications."""

from dueleaf.core.i18n import LocalizedText

DUE_TOMORROW_TITLE = LocalizedText(
    en="Cheque due tomorrow", ar="شيك يستحق غدًا", he="צ׳ק לפירעון מחר"
)
DUE_TODAY_TITLE = LocalizedText(en="Cheque due today", ar="شيك يستحق اليوم", he="צ׳ק לפירעון היום")
CHEQUE_BODY = LocalizedText(
    en="{amount} from {name}, due {date}. {bank}, cheque {number}.",
    ar="مبلغ {amount} من {name}، يستحق في {date}. {bank}، شيك رقم {number}.",
    he="סך {amount} מאת {name}, לפירעון ב־{date}. {bank}, צ׳ק {number}.",
)

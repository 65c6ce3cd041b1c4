export const en = {
  bad_frame: 'This could not be read. Send JSON with a known event and its data.',
  read_only: 'This chat is closed. You can still read it.',
  chat_not_yet: 'You can chat once you have applied, or have been invited or made an offer.',
  too_many_chats: 'You can start %{max} new chats a day. Try again tomorrow.',
  unknown_message: 'This message is not in this chat.',
  picture_gone: 'This photo is no longer here. Add it again.',
  client_id_used: 'This clientId was used in another chat.',
  call_needs_message: 'Send a message first, then you can call.',
  already_in_call: 'You are already on a call.',
  no_call: 'This call has ended.',
};

export const hi = {
  bad_frame: 'यह पढ़ा नहीं जा सका। सही event और data के साथ JSON भेजें।',
  read_only: 'यह चैट बंद है। आप इसे पढ़ सकते हैं।',
  chat_not_yet: 'आवेदन करने, या न्योता या ऑफ़र मिलने के बाद आप चैट कर सकते हैं।',
  too_many_chats: 'एक दिन में %{max} नई चैट शुरू कर सकते हैं। कल फिर कोशिश करें।',
  unknown_message: 'यह संदेश इस चैट में नहीं है।',
  picture_gone: 'यह फ़ोटो अब नहीं है। इसे दोबारा जोड़ें।',
  client_id_used: 'यह clientId किसी और चैट में इस्तेमाल हो चुकी है।',
  call_needs_message: 'पहले एक संदेश भेजें, फिर कॉल कर सकेंगे।',
  already_in_call: 'आप पहले से एक कॉल पर हैं।',
  no_call: 'यह कॉल खत्म हो चुकी है।',
};

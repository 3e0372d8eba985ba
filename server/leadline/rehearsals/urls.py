from django.urls import path

from leadline.rehearsals import views

urlpatterns = [
    path("agents/<uuid:agent_id>/test-conversations", views.TestConversationListView.as_view()),
    path("test-conversations/<uuid:conversation_id>/messages", views.TestMessageListView.as_view()),
]
